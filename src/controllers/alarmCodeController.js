import { v4 as generateUuid } from 'uuid';
import {
  selectCanRevealAlarmCode,
  selectClientTimestamp,
  selectLocation,
} from '../store/selectors';
import { submitWrite } from './syncController';

/** Persists the access log. The code may show only if this gives no `errorCode`. */
export function logAlarmCodeReveal(locationId) {
  return submitWrite((state, deviceTimeMs) => {
    if (!selectCanRevealAlarmCode(state)) {
      return { errorCode: 'sync_required' };
    }
    const at = selectClientTimestamp(state, deviceTimeMs);
    return {
      type: 'createAccessLog',
      payload: { id: generateUuid(), locationId, at },
      subject: selectLocation(state, locationId).name,
      updatedAt: at,
    };
  });
}
