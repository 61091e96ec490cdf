import pg from 'pg';
import {pino, type DestinationStream, type Logger} from 'pino';
import type {Settings} from '../settings';

const DATA_EXCEPTION_CLASS = '22';

/** Keeps an allowlist of fields: others, such as pg's `detail`, quote row values. */
function describeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) {
    return {type: typeof error};
  }
  const quotesInput =
    error instanceof pg.DatabaseError &&
    error.code?.startsWith(DATA_EXCEPTION_CLASS);
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    // An adapter's message may contain a phone number or a code.
    message: quotesInput
      ? undefined
      : error.message.replace(/\d{4,}/g, '[digits]'),
    stack: error.stack
      ?.split('\n')
      .filter(line => line.startsWith('    at '))
      .map(line => line.trim()),
  };
}

function serializeError(error: unknown): Record<string, unknown> {
  const cause = error instanceof Error ? error.cause : undefined;
  return {
    ...describeError(error),
    cause: cause ? describeError(cause) : undefined,
  };
}

export function createLogger(
  level: Settings['LOG_LEVEL'],
  destination?: DestinationStream,
): Logger {
  return pino(
    {level, base: null, serializers: {error: serializeError}},
    destination,
  );
}
