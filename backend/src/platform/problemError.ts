import type {
  FieldErrorCode,
  ProblemCode,
} from '@kushalam/domain/contract/problem';

export interface ProblemOptions {
  fieldErrors?: {field: string; code: FieldErrorCode}[];
  retryAfterSeconds?: number;
  details?: Record<string, unknown>;
}

/** An expected refusal. The HTTP layer sends it as application/problem+json. */
export class ProblemError extends Error {
  readonly code: ProblemCode;
  readonly options: ProblemOptions;

  constructor(code: ProblemCode, options: ProblemOptions = {}) {
    super(code);
    this.code = code;
    this.options = options;
  }
}

export function createFieldProblem(
  field: string,
  code: FieldErrorCode,
): ProblemError {
  return new ProblemError('invalid_input', {fieldErrors: [{field, code}]});
}

export function createRetryProblem(
  code: ProblemCode,
  retryAt: string,
  now: Date,
): ProblemError {
  const retryAfterSeconds = Math.ceil(
    (Date.parse(retryAt) - now.getTime()) / 1000,
  );
  return new ProblemError(code, {retryAfterSeconds});
}

/** A missing row and somebody else's row are both a 404. */
export function requireFound<Row>(row: Row | undefined): Row {
  if (row === undefined) {
    throw new ProblemError('not_found');
  }
  return row;
}
