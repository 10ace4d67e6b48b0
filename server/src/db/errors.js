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
// intervention, read-only transaction, a database closed to connections, and a
// row that stayed locked.
const TRANSIENT_SQLSTATE = /^((08|40|53|57)...|25006|55000|55P03)$/;
const LOCK_NOT_AVAILABLE_SQLSTATE = '55P03';

// node-postgres gives these errors no code.
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

export function isRowLockedError(error) {
  return error.cause?.code === LOCK_NOT_AVAILABLE_SQLSTATE;
}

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
