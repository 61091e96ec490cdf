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
import type {Logger} from 'pino';
import {z} from 'zod';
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

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    if (response.headersSent) {
      logger.warn({error}, 'response interrupted');
      response.destroy();
      return;
    }
    const problem = renderProblem(
      toProblemError(error),
      getRequestLanguage(request),
    );
    if (problem.code === 'internal_error') {
      logger.error({error}, 'request failed');
    }
    if (problem.retryAfterSeconds !== undefined) {
      response.setHeader('Retry-After', problem.retryAfterSeconds);
    }
    response
      .status(problem.status)
      .type('application/problem+json')
      .json(problem);
  };
}
