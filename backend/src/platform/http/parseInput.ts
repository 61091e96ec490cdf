import {toFieldErrorCode} from '@kushalam/domain/contract/problem';
import type {Route, RouteInputPart} from '@kushalam/domain/contract/route';
import type {Request} from 'express';
import type {z} from 'zod';
import {ProblemError} from '../problemError';

/** Throws `invalid_input` with the first error of each field. */
export function parseFields<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
): Output {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const messageByField = new Map<string, string>();
  for (const issue of result.error.issues) {
    const field = issue.path.join('.');
    if (!messageByField.has(field)) {
      messageByField.set(field, issue.message);
    }
  }
  const fieldErrors = [...messageByField].map(([field, message]) => ({
    field,
    code: toFieldErrorCode(message),
  }));
  throw new ProblemError('invalid_input', {fieldErrors});
}

export function parseInput(
  route: Route,
  request: Request,
): Record<RouteInputPart, unknown> {
  const params = route.params?.safeParse(request.params);
  if (params?.success === false) {
    throw new ProblemError('not_found');
  }
  return {
    params: params?.data,
    query: route.query && parseFields(route.query, request.query),
    body: route.body && parseFields(route.body, request.body ?? {}),
  };
}
