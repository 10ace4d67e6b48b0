import { autoCloseBreak } from '@dropline/domain';
import { SYNC_QUERIES } from './syncQuery.js';

function mapJsonArray(json, mapItem) {
  return JSON.stringify(JSON.parse(json).map(mapItem));
}

/** Builds an object's JSON from values that are JSON already. */
function joinJsonFields(jsonByName) {
  const fields = Object.entries(jsonByName).map(
    ([name, json]) => `"${name}":${json}`,
  );
  return `{${fields.join(',')}}`;
}

/** Returns the body of `GET /sync` as JSON text. */
export async function loadSnapshot(
  { db, alarmCodeCipher, logger },
  { user, organization, date, now },
) {
  const orgId = organization.id;
  const { rows } = await db.$client.query({
    ...SYNC_QUERIES[user.role],
    values: [orgId, user.id, date],
  });
  const [snapshot] = rows;

  // After a key change the crews keep working, without the code, until the
  // back office sends the location again.
  function decryptAlarmCode(location) {
    const locationKey = { orgId, locationId: location.id };
    const alarmCode = alarmCodeCipher.decrypt(location.alarmCode, locationKey);
    if (alarmCode === undefined) {
      logger.error(locationKey, 'ALARM_CODE_KEY cannot decrypt the alarm code');
    }
    return { ...location, alarmCode: alarmCode ?? null };
  }

  return joinJsonFields({
    organization: JSON.stringify(organization),
    ...snapshot,
    locations: mapJsonArray(snapshot.locations, decryptAlarmCode),
    // The maintenance job stores an auto-close up to a minute after it is due.
    breaks: mapJsonArray(snapshot.breaks, record =>
      autoCloseBreak(record, now),
    ),
  });
}
