import {
  FIELD_ERRORS,
  PROBLEMS,
  type Problem,
} from '@kushalam/domain/contract/problem';
import {
  LANGUAGES,
  languageSchema,
  type Language,
} from '@kushalam/domain/language';
import type {ErrorRequestHandler, Request} from 'express';
import {errors as fileStoreErrors} from 'flydrive';
import type {Logger} from 'pino';
import {z} from 'zod';
import {DatabaseUnavailableError} from '../databaseErrors';
import {ProblemError} from '../problemError';

// Express and its body parser mark a malformed request with a 4xx `status`.
const clientErrorSchema = z.object({status: z.int().min(400).max(499)});

const preferredLanguageSchema = languageSchema.catch('en');

export function getRequestLanguage(request: Request): Language {
  return preferredLanguageSchema.parse(request.acceptsLanguages(...LANGUAGES));
}

function toProblemError(error: unknown): ProblemError {
  if (error instanceof ProblemError) {
    return error;
  }
  if (
    error instanceof DatabaseUnavailableError ||
    error instanceof fileStoreErrors.E_CANNOT_WRITE_FILE ||
    error instanceof fileStoreErrors.E_CANNOT_READ_FILE ||
    error instanceof fileStoreErrors.E_CANNOT_DELETE_FILE
  ) {
    return new ProblemError('service_unavailable');
  }
  const clientError = clientErrorSchema.safeParse(error);
  if (!clientError.success) {
    return new ProblemError('internal_error');
  }
  return new ProblemError(
    clientError.data.status === 413 ? 'request_too_large' : 'invalid_input',
  );
}

function renderProblem(
  {code, options}: ProblemError,
  language: Language,
): Problem {
  return {
    status: PROBLEMS[code].status,
    code,
    title: PROBLEMS[code][language],
    errors: options.fieldErrors?.map(fieldError => ({
      ...fieldError,
      message: FIELD_ERRORS[fieldError.code][language],
    })),
    retryAfterSeconds: options.retryAfterSeconds,
    details: options.details,
  };
}

/** Returns the problem that answers `error`, and logs `error` if it is a fault of the server. */
export function reportProblem(
  logger: Logger,
  error: unknown,
  language: Language,
): Problem {
  const problem = renderProblem(toProblemError(error), language);
  if (problem.status >= 500 && !(error instanceof ProblemError)) {
    logger.error({error}, 'request failed');
  }
  return problem;
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    if (response.headersSent) {
      logger.warn({error}, 'response interrupted');
      response.destroy();
      return;
    }
    const problem = reportProblem(logger, error, getRequestLanguage(request));
    if (problem.retryAfterSeconds !== undefined) {
      response.setHeader('Retry-After', problem.retryAfterSeconds);
    }
    response
      .status(problem.status)
      .type('application/problem+json')
      .json(problem);
  };
}
