import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import StandaloneFrame from '../../components/StandaloneFrame';

export default function CrashScreen({
  onRestart,
}: {
  onRestart: () => void;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <StandaloneFrame>
      <EmptyState
        picture="error"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        actionLabel={t('common.crash.restart')}
        onAction={onRestart}
      />
    </StandaloneFrame>
  );
}
