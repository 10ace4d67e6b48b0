/**
 * The version of everything stored on the phone: the session, the cache and the
 * queue. Raising it requires a migration, because an upgrade never drops a write.
 */
export const FORMAT_VERSION = 1;
