// No screen shows access logs, so the phone keeps none.
export const createAccessLog = {
  applyRule: (records, payload) => ({ record: payload }),
  createRequest: payload => ({
    method: 'POST',
    path: '/access-logs',
    body: payload,
  }),
  storeResult: records => records,
};
