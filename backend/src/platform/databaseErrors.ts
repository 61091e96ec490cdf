import pg from 'pg';

const DEADLOCK_STATE = '40P01';
const DATA_EXCEPTION_STATE_PATTERN = /^22/;

// Connection exception, insufficient resources, operator intervention (shutdown, statement timeout),
// and a write that reached a read-only standby during a failover.
const UNAVAILABLE_STATE_PATTERN = /^(08|53|57|25006)/;

/** The database cannot be reached or cannot work now. The same request may succeed later. */
export class DatabaseUnavailableError extends Error {
  constructor(cause: unknown) {
    super('The database is unavailable', {cause});
  }
}

export function rethrowConnectError(error: unknown): never {
  throw new DatabaseUnavailableError(error);
}

/** pg reports a lost connection or a timeout as a plain Error, and an unserializable value as a TypeError. */
export function rethrowQueryError(error: unknown): never {
  const isUnavailable =
    error instanceof pg.DatabaseError
      ? error.severity === 'FATAL' ||
        UNAVAILABLE_STATE_PATTERN.test(error.code ?? '')
      : !(error instanceof TypeError);
  throw isUnavailable ? new DatabaseUnavailableError(error) : error;
}

export function isDeadlock(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === DEADLOCK_STATE;
}

/** True for an error that a value caused, such as a failed cast. */
export function isDataException(error: unknown): error is pg.DatabaseError {
  return (
    error instanceof pg.DatabaseError &&
    DATA_EXCEPTION_STATE_PATTERN.test(error.code ?? '')
  );
}
