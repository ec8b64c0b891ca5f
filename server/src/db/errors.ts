import {DrizzleQueryError} from 'drizzle-orm';
import pg from 'pg';

export const sqlStates = {
  notNullViolation: '23502',
  foreignKeyViolation: '23503',
  uniqueViolation: '23505',
  deadlockDetected: '40P01',
};

/** Connection exceptions, insufficient resources, and a server that is stopping or starting. */
const UNAVAILABLE_SQL_STATE = /^(08|53|57P0[1-3])/;

const SOCKET_ERROR_CODES = ['ECONNREFUSED', 'ECONNRESET', 'EHOSTUNREACH', 'EPIPE', 'ETIMEDOUT'];
const CONNECTING_SYSCALLS = ['connect', 'getaddrinfo'];

/** node-postgres gives these errors no code. */
const CONNECTION_ERROR_MESSAGE =
  /^Connection terminated|is not queryable$|^Query read timeout$|^timeout exceeded when trying to connect$/;

function unwrapError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** Returns PostgreSQL's own error if `error` is or wraps one with `sqlState`. */
export function findDatabaseError(error: unknown, sqlState: string): pg.DatabaseError | undefined {
  const cause = unwrapError(error);
  return cause instanceof pg.DatabaseError && cause.code === sqlState ? cause : undefined;
}

/** Whether `error` means that a backend cannot be reached or has no capacity right now. */
export function isUnavailableError(error: unknown): boolean {
  const cause = unwrapError(error);
  if (!(cause instanceof Error)) {
    return false;
  }
  const {code = '', syscall = '', message} = cause as NodeJS.ErrnoException;
  if (cause instanceof pg.DatabaseError) {
    return UNAVAILABLE_SQL_STATE.test(code);
  }
  return (
    SOCKET_ERROR_CODES.includes(code) ||
    CONNECTING_SYSCALLS.includes(syscall) ||
    CONNECTION_ERROR_MESSAGE.test(message)
  );
}
