import { resolveClientTimestamp } from '@dropline/domain';
import { saveRecord } from '../database.js';
import { getOrThrow } from '../errors.js';

export function createAccessLog({ database, actor, body, now }) {
  return saveRecord(database.accessLogs, {
    id: body.id,
    userId: actor.id,
    locationId: getOrThrow(database.locations, body.locationId).id,
    at: resolveClientTimestamp(body.at, now),
  });
}
