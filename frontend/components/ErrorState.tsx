import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useLanguage} from '../hooks/useLanguage';
import {getErrorMessage, hasErrorCode} from '../utils/apiError';
import EmptyState from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry?: () => unknown;
}

export default function ErrorState({
  error,
  onRetry,
}: ErrorStateProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const retry = {actionLabel: t('common.retry'), onAction: onRetry};
  return hasErrorCode(error, 'offline') ? (
    <EmptyState
      {...retry}
      picture="offline"
      title={t('common.notSaved.title')}
      message={t('common.notSaved.message')}
    />
  ) : (
    <EmptyState
      {...retry}
      picture="error"
      title={t('common.loadFailed')}
      message={getErrorMessage(error, language)}
    />
  );
}
