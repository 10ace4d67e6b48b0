import { applyBreakStart, applyBreakUpdate } from '@dropline/domain';
import { putRecords } from '../../store/records';

function addOtherBreaks(context, records, breakId) {
  const otherBreaks = Object.values(records.breaks).filter(
    ({ id, userId }) => userId === context.actor.id && id !== breakId,
  );
  return { ...context, otherBreaks };
}

function putBreak(records, breakRecord) {
  return putRecords(records, 'breaks', [breakRecord]);
}

export const startBreak = {
  applyRule: (records, payload, context) =>
    applyBreakStart(payload, addOtherBreaks(context, records, payload.id)),
  createRequest: (payload, updatedAt) => ({
    method: 'POST',
    path: '/breaks',
    body: { ...payload, updatedAt },
  }),
  storeResult: putBreak,
};

export const updateBreak = {
  applyRule(records, { breakId, update }, context) {
    const breakRecord = records.breaks[breakId];
    return breakRecord
      ? applyBreakUpdate(
          breakRecord,
          update,
          addOtherBreaks(context, records, breakId),
        )
      : { errorCode: 'not_found' };
  },
  createRequest: ({ breakId, update }, updatedAt) => ({
    method: 'PATCH',
    path: '/breaks/{id}',
    params: { path: { id: breakId } },
    body: { ...update, updatedAt },
  }),
  storeResult: putBreak,
};
