import {getFieldErrorMessage} from '@kushalam/domain/contract/problem';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useLanguage} from '../../hooks/useLanguage';
import ErrorMessage from '../ErrorMessage';

interface FormErrorSummaryProps {
  errors: object;
  /** The error of the form's field array as a whole, which no field shows. */
  arrayError?: {message?: string; root?: {message?: string}};
}

/** For the footer of a long form, whose invalid fields may be off the screen. */
export default function FormErrorSummary({
  errors,
  arrayError,
}: FormErrorSummaryProps): ReactElement | null {
  const {t} = useTranslation();
  const language = useLanguage();
  const code = arrayError?.root?.message ?? arrayError?.message;
  if (Object.keys(errors).length === 0) {
    return null;
  }
  return (
    <ErrorMessage
      message={
        code ? getFieldErrorMessage(code, language) : t('common.errors.fields')
      }
    />
  );
}
