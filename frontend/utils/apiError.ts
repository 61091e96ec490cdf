import {
  isProblemCode,
  PROBLEMS,
  type Problem,
  type ProblemCode,
} from '@kushalam/domain/contract/problem';
import type {Language} from '@kushalam/domain/language';
import {i18n} from '../locales';

type ConnectionErrorCode = 'offline' | 'timeout';

/** A failed request: the server's problem, or the reason that no response arrived. */
export class ApiError extends Error {
  readonly code: string;
  readonly status: number | null;
  readonly problem: Problem | null;

  constructor(reason: Problem | ConnectionErrorCode) {
    const code = typeof reason === 'string' ? reason : reason.code;
    super(`Request failed with code ${code}`);
    this.code = code;
    this.problem = typeof reason === 'string' ? null : reason;
    this.status = this.problem?.status ?? null;
  }
}

export function hasErrorCode(
  error: unknown,
  code: ProblemCode | ConnectionErrorCode,
): boolean {
  return error instanceof ApiError && error.code === code;
}

export function getProblem(error: unknown): Problem | null {
  return error instanceof ApiError ? error.problem : null;
}

/** True for any failure but a 4xx response. The request may or may not have taken effect. */
export function isRetryable(error: unknown): boolean {
  return !!error && (getProblem(error)?.status ?? 500) >= 500;
}

export function getErrorMessage(error: unknown, language: Language): string {
  const t = i18n.getFixedT(language);
  if (!(error instanceof ApiError)) {
    return t('common.errors.unexpected');
  }
  if (!error.problem) {
    return t(
      error.code === 'timeout'
        ? 'common.errors.timeout'
        : 'common.errors.offline',
    );
  }
  // A code from a newer server has only the title that came with it.
  return isProblemCode(error.code)
    ? PROBLEMS[error.code][language]
    : error.problem.title;
}
