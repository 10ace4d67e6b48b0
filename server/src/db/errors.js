const NETWORK_ERROR_CODES = new Set([
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOENT',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
]);

// Connection exception, transaction rollback, insufficient resources, operator
// intervention, read-only transaction, and a database closed to connections.
const TRANSIENT_SQLSTATE = /^((08|40|53|57)...|25006|55000)$/;

// node-postgres gives these errors no code.
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** Tells whether a retry of the same query can succeed later. */
export function isDatabaseUnavailableError(error) {
  if (!(error instanceof Error)) {
    return false;
  }
  return (
    NETWORK_ERROR_CODES.has(error.code) ||
    TRANSIENT_SQLSTATE.test(error.code) ||
    CONNECTION_ERROR_MESSAGE.test(error.message) ||
    isDatabaseUnavailableError(error.cause)
  );
}
