import type {Dose} from '@kushalam/domain/contract/medications';
import {getDoseKey, getDoseStatus} from '@kushalam/domain/medications/doses';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useUnsentLogs} from '../../hooks/medications/useDoseLogs';
import {useEasyHome} from '../../hooks/useEasyHome';
import {useFormat} from '../../hooks/useFormat';
import {useIsOffline} from '../../hooks/useIsOffline';
import {useNow} from '../../hooks/useNow';
import {DOSE_STATUS_STYLES} from '../../utils/doseStatus';
import Badge from '../Badge';
import Card from '../Card';
import IconLine from '../IconLine';
import LargeText from '../LargeText';
import Text from '../Text';
import DoseActions from './DoseActions';

export default function DoseCard({dose}: {dose: Dose}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const isLarge = useEasyHome().isEnabled;
  const isOffline = useIsOffline();
  const status = getDoseStatus(dose, useNow());
  const isUnsent = useUnsentLogs().some(
    log => getDoseKey(log) === getDoseKey(dose),
  );

  return (
    <Card>
      <Badge
        {...DOSE_STATUS_STYLES[status]}
        label={t(`medications.status.${status}`)}
      />
      <LargeText variant={isLarge ? 'easyTitle' : 'title'} headingLevel={2}>
        {dose.name}
      </LargeText>
      <LargeText variant={isLarge ? 'easyBody' : 'body'}>{dose.dose}</LargeText>
      {dose.loggedAt && (
        <Text color="muted">
          {dose.loggedByName
            ? t('medications.dose.loggedBy', {
                name: dose.loggedByName,
                time: format.dateTime(dose.loggedAt),
              })
            : format.dateTime(dose.loggedAt)}
        </Text>
      )}
      {isUnsent && isOffline && (
        <IconLine icon="cloud-off" text={t('medications.dose.unsent')} />
      )}
      {(status === 'missed' || status === 'unlogged') && (
        <Text color="amber">{t('medications.dose.missedAdvice')}</Text>
      )}
      <DoseActions dose={dose} isLarge={isLarge} />
    </Card>
  );
}
