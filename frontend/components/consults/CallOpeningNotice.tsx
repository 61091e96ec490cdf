import type {Job} from '@kushalam/domain/contract/jobs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import Callout from '../Callout';

/** Tells the provider why the job has no Join button yet. */
export default function CallOpeningNotice({
  job: {status, actions, consult},
}: {
  job: Job;
}): ReactElement | null {
  const {t} = useTranslation();
  const format = useFormat();
  if (
    status !== 'confirmed' ||
    actions.includes('join_call') ||
    !consult?.callOpensAt
  ) {
    return null;
  }
  return (
    <Callout
      tone="mint"
      icon="videocam"
      message={t('consults.callOpens', {
        time: format.time(consult.callOpensAt),
      })}
    />
  );
}
