import {isOpenDose} from '@kushalam/domain/medications/doses';
import {toIndiaDate} from '@kushalam/domain/time';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import DoseCard from '../../components/medications/DoseCard';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import {useLogDoses} from '../../hooks/medications/useDoseLogs';
import {useDoses} from '../../hooks/medications/useDoses';
import {useEasyHome} from '../../hooks/useEasyHome';
import {useFormat} from '../../hooks/useFormat';
import {useMember} from '../../hooks/useMembers';
import {useNow} from '../../hooks/useNow';
import type {ScreenProps} from '../../navigation/routes';

/** One member's doses at one time. A reminder opens it. */
export default function DoseScreen({
  route,
  navigation,
}: ScreenProps<'Dose'>): ReactElement {
  const {t} = useTranslation();
  const {memberId, scheduledAt} = route.params;
  const format = useFormat();
  const now = useNow();
  const logDoses = useLogDoses();
  const isLarge = useEasyHome().isEnabled;
  const member = useMember(memberId);
  const date = toIndiaDate(scheduledAt);
  const query = useDoses(memberId, date);
  const doses =
    query.data?.filter(dose => dose.scheduledAt === scheduledAt) ?? [];
  const openDoses = doses.filter(dose => isOpenDose(dose, now));

  return (
    <Screen
      title={t('medications.dose.title', {time: format.time(scheduledAt)})}
      subtitle={member && `${member.name} · ${format.relativeDate(date)}`}
      query={query}
      footer={
        openDoses.length > 1 ? (
          <Button
            isLarge={isLarge}
            icon="done-all"
            label={t('medications.dose.takeAll')}
            onPress={() => logDoses(openDoses, 'taken')}
          />
        ) : (
          <Button
            isLarge={isLarge}
            variant="secondary"
            label={t('common.close')}
            onPress={() => navigation.goBack()}
          />
        )
      }>
      <QueryView query={query}>
        {() =>
          doses.length === 0 ? (
            <EmptyState
              picture="medications"
              title={t('medications.dose.emptyTitle')}
              message={t('medications.dose.emptyMessage')}
            />
          ) : (
            doses.map(dose => <DoseCard key={dose.medicationId} dose={dose} />)
          )
        }
      </QueryView>
    </Screen>
  );
}
