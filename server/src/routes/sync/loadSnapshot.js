import { autoCloseBreak } from '@dropline/domain';
import { SYNC_QUERIES } from './syncQuery.js';

// A location's JSON starts with these two fields. Text inside a string cannot
// match, because its quotes are escaped.
const ENCRYPTED_ALARM_CODE =
  /\{"id":("(?:[^"\\]|\\.)*"),"alarmCode":"([^"]*)"/gs;

/** Edits the text in place, which costs a fraction of parsing and serializing. */
function decryptAlarmCodes(locationsJson, { alarmCodeCipher, logger, orgId }) {
  return locationsJson.replace(
    ENCRYPTED_ALARM_CODE,
    (_, idJson, ciphertext) => {
      const locationKey = { orgId, locationId: JSON.parse(idJson) };
      const alarmCode = alarmCodeCipher.decrypt(ciphertext, locationKey);
      // After a key change the crews keep working, without the code, until the
      // back office sends the location again.
      if (alarmCode === undefined) {
        logger.error(
          locationKey,
          'ALARM_CODE_KEY cannot decrypt the alarm code',
        );
      }
      return `{"id":${idJson},"alarmCode":${JSON.stringify(alarmCode ?? null)}`;
    },
  );
}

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

  return joinJsonFields({
    organization: JSON.stringify(organization),
    ...snapshot,
    locations: decryptAlarmCodes(snapshot.locations, {
      alarmCodeCipher,
      logger,
      orgId,
    }),
    // The maintenance job stores an auto-close up to a minute after it is due.
    breaks: mapJsonArray(snapshot.breaks, record =>
      autoCloseBreak(record, now),
    ),
  });
}
