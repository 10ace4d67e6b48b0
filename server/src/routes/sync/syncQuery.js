// The parameters are $1 organization id, $2 user id and $3 date. One statement
// reads one consistent snapshot, and PostgreSQL writes the JSON, which is
// several times faster than building objects in Node. Each lateral subquery is
// an index lookup, so the cost follows the size of the day, not of the history.

function formatTimestamp(column) {
  return `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

function aggregateAsJson(query) {
  return `(select coalesce(json_agg(record), '[]')::text from (${query}) record)`;
}

function selectByParent({ table, parentKey, parentTable, orderBy }) {
  return `
    select child.* from ${parentTable} parent
    cross join lateral (
      select * from ${table}
      where org_id = $1 and ${parentKey} = parent.id
      order by ${orderBy}
    ) child`;
}

const SUPERVISOR_FILTERS = {
  assignments: 'true',
  breaks: 'true',
  routes: 'true',
  users: 'true',
};

const COLLECTOR_FILTERS = {
  assignments: 'collector_id = $2',
  breaks: 'user_id = $2',
  routes: `id = any(array(
    select route_id from day_assignments
    union select route_id from day_locations))`,
  users: `id = any(array(
    select $2
    union select updated_by from day_assignments
    union select updated_by from day_contacts
    union select user_id from day_rejected_writes))`,
};

function buildSyncQuery(filters) {
  return `
    with day_assignments as (
      select * from assignments
      where org_id = $1 and date = $3 and ${filters.assignments}
      union all
      select * from assignments
      where org_id = $1 and collector_id = $2 and status = 'in_progress' and date <> $3
    ),
    day_breaks as (
      select * from breaks where org_id = $1 and date = $3 and ${filters.breaks}
      union all
      select * from breaks
      where org_id = $1 and user_id = $2 and end_at is null and date <> $3
    ),
    day_locations as (${selectByParent({
      table: 'locations',
      parentKey: 'id',
      parentTable: '(select distinct location_id as id from day_assignments)',
      orderBy: 'id',
    })}),
    day_lines as (${selectByParent({ table: 'cash_load_lines', parentKey: 'assignment_id', parentTable: 'day_assignments', orderBy: 'line_index' })}),
    day_rejected_writes as (${selectByParent({ table: 'rejected_writes', parentKey: 'assignment_id', parentTable: 'day_assignments', orderBy: 'received_at, id' })}),
    day_equipment as (${selectByParent({ table: 'equipment', parentKey: 'location_id', parentTable: 'day_locations', orderBy: 'name, id' })}),
    day_contacts as (${selectByParent({ table: 'contacts', parentKey: 'location_id', parentTable: 'day_locations', orderBy: 'name, id' })}
      where deleted_at is null),
    organization as (select time_zone from organizations where id = $1)
    select
      ${aggregateAsJson(`
        select id, date, location_id as "locationId", collector_id as "collectorId",
          route_id as "routeId", sequence, status, instructions,
          special_notes as "specialNotes", skip_reason as "skipReason",
          discrepancy_note as "discrepancyNote",
          ${formatTimestamp('started_at')} as "startedAt",
          ${formatTimestamp('completed_at')} as "completedAt",
          ${formatTimestamp('updated_at')} as "updatedAt",
          updated_by as "updatedBy", cash_load_version as "cashLoadVersion"
        from day_assignments order by date, collector_id, sequence, id`)} as assignments,
      ${aggregateAsJson(`
        select id, assignment_id as "assignmentId", kind, position, denomination,
          quantity, unit, value_cents as "valueCents", swap, done,
          changed_in_version as "changedInVersion"
        from day_lines order by assignment_id, line_index`)} as "cashLoadLines",
      ${aggregateAsJson(`
        select id, encrypted_alarm_code as "alarmCode", name,
          account_type as "accountType", frequency, route_id as "routeId",
          address, lat, lng, hours, access_notes as "accessNotes",
          coalesce(time_zone, (table organization)) as "timeZone",
          service_duration_minutes as "serviceDurationMinutes",
          ${formatTimestamp('updated_at')} as "updatedAt"
        from day_locations`)} as locations,
      ${aggregateAsJson(`
        select id, location_id as "locationId", name, make_model as "makeModel",
          serial, asset_tag as "assetTag"
        from day_equipment`)} as equipment,
      ${aggregateAsJson(`
        select id, location_id as "locationId", name, role, phone, email, notes,
          ${formatTimestamp('updated_at')} as "updatedAt", updated_by as "updatedBy"
        from day_contacts`)} as contacts,
      ${aggregateAsJson(`
        select id, name, org_id as "orgId"
        from routes where org_id = $1 and ${filters.routes} order by name, id`)} as routes,
      ${aggregateAsJson(`
        select id, user_id as "userId", date,
          ${formatTimestamp('start_at')} as "startAt",
          ${formatTimestamp('end_at')} as "endAt",
          note, is_auto_closed as "isAutoClosed",
          ${formatTimestamp('updated_at')} as "updatedAt"
        from day_breaks order by start_at, id`)} as breaks,
      ${aggregateAsJson(`
        select id, name, role, active, org_id as "orgId",
          break_allowance_min as "breakAllowanceMin",
          coalesce(time_zone, (table organization)) as "timeZone",
          ${formatTimestamp('last_seen_at')} as "lastSeenAt"
        from users where org_id = $1 and ${filters.users} order by name, id`)} as users,
      ${aggregateAsJson(`
        select id, assignment_id as "assignmentId", user_id as "userId", status, code,
          skip_reason as "skipReason", discrepancy_note as "discrepancyNote",
          ${formatTimestamp('updated_at')} as "updatedAt",
          ${formatTimestamp('received_at')} as "receivedAt"
        from day_rejected_writes`)} as "rejectedWrites"`;
}

/** Prepared statements by role. Each column of the one result row is JSON text. */
export const SYNC_QUERIES = {
  collector: {
    name: 'sync_collector',
    text: buildSyncQuery(COLLECTOR_FILTERS),
  },
  supervisor: {
    name: 'sync_supervisor',
    text: buildSyncQuery(SUPERVISOR_FILTERS),
  },
};
