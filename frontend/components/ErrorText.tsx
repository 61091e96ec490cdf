import type {ReactElement} from 'react';
import {useLanguage} from '../hooks/useLanguage';
import {getErrorMessage} from '../utils/apiError';
import ErrorMessage from './ErrorMessage';

/** Explains a failed request. Renders nothing without an error. */
export default function ErrorText({
  error,
}: {
  error: unknown;
}): ReactElement | null {
  const language = useLanguage();
  return error ? (
    <ErrorMessage message={getErrorMessage(error, language)} />
  ) : null;
}
