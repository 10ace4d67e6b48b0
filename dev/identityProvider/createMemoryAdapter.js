/** oidc-provider's storage interface for one model, in memory. */
export function createMemoryAdapter() {
  const payloads = new Map();

  return {
    upsert: async (id, payload) => payloads.set(id, payload),
    find: async id => payloads.get(id),
    findByUid: async uid =>
      [...payloads.values()].find(payload => payload.uid === uid),
    destroy: async id => payloads.delete(id),
    async consume(id) {
      payloads.get(id).consumed = true;
    },
    async revokeByGrantId(grantId) {
      for (const [id, payload] of payloads) {
        if (payload.grantId === grantId) {
          payloads.delete(id);
        }
      }
    },
  };
}
