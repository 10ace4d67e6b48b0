import {
  canAccessCollector,
  MAX_OPTIMIZE_STOP_COUNT,
  MIN_OPTIMIZE_STOP_COUNT,
} from '@dropline/domain';
import { and, eq, sql } from 'drizzle-orm';
import { matchAnyKey } from '../../db/database.js';
import { assignments, locations } from '../../db/schema/index.js';
import { ApiError, createValidationError } from '../../http/errors.js';

/** Returns the stop of each id, or undefined for an unknown id. */
async function findStops(db, organization, ids) {
  const rows = await db
    .select({
      assignmentId: assignments.id,
      collectorId: assignments.collectorId,
      date: assignments.date,
      status: assignments.status,
      lat: locations.lat,
      lng: locations.lng,
      hours: locations.hours,
      timeZone: sql`coalesce(${locations.timeZone}, ${organization.timeZone})`,
      serviceDurationMinutes: locations.serviceDurationMinutes,
    })
    .from(assignments)
    .innerJoin(
      locations,
      and(
        eq(locations.orgId, assignments.orgId),
        eq(locations.id, assignments.locationId),
      ),
    )
    .where(matchAnyKey(assignments, { orgId: organization.id, ids }));
  const rowsById = new Map(rows.map(row => [row.assignmentId, row]));
  return ids.map(id => rowsById.get(id));
}

function isOneCollectorDay([first, ...others]) {
  return others.every(
    ({ collectorId, date }) =>
      collectorId === first.collectorId && date === first.date,
  );
}

/** Returns the pending stops among `assignmentIds`, in that order, or throws. */
export async function loadPendingStops(
  db,
  { user, organization },
  assignmentIds,
) {
  const stops = await findStops(db, organization, assignmentIds);
  if (stops.includes(undefined)) {
    throw new ApiError('not_found');
  }
  if (!stops.every(stop => canAccessCollector(user, stop.collectorId))) {
    throw new ApiError('not_assigned');
  }
  if (!isOneCollectorDay(stops)) {
    throw createValidationError([
      {
        path: 'assignmentIds',
        message: 'must belong to one collector and one date',
      },
    ]);
  }
  const pendingStops = stops.filter(stop => stop.status === 'pending');
  if (
    pendingStops.length < MIN_OPTIMIZE_STOP_COUNT ||
    pendingStops.length > MAX_OPTIMIZE_STOP_COUNT
  ) {
    throw new ApiError('stop_count_out_of_range');
  }
  return pendingStops;
}
