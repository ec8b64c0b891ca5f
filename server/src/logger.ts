import {DrizzleQueryError} from 'drizzle-orm';
import {pino, type Logger} from 'pino';
import type {Config} from './config.ts';

/** Keeps the fields that locate a fault. Drizzle's wrapper is dropped: it lists query parameters. */
function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) {
    return {...serializeError(error.cause), query: error.query};
  }
  if (error instanceof Error) {
    return {type: error.name, code: 'code' in error ? error.code : undefined, stack: error.stack};
  }
  return {type: typeof error};
}

export function createLogger(config: Config): Logger {
  return pino({level: config.LOG_LEVEL, serializers: {error: serializeError}});
}
