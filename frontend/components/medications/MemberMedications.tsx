import type {Member} from '@kushalam/domain/contract/family';
import {isUnfinished} from '@kushalam/domain/medications/schedule';
import {toIndiaDate} from '@kushalam/domain/time';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../../device/DeviceContext';
import {
  useAdherence,
  useMedications,
} from '../../hooks/medications/useMedications';
import {useNow} from '../../hooks/useNow';
import EmptyState from '../EmptyState';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import QueryView from '../QueryView';
import AdherenceCard from './AdherenceCard';
import DayDoses from './DayDoses';
import MedicationList from './MedicationList';
import ReminderPermissionBanner from './ReminderPermissionBanner';

export default function MemberMedications({
  member,
}: {
  member: Member;
}): ReactElement {
  const {t} = useTranslation();
  const {openExactAlarmSettings} = useDevice().reminders;
  const today = toIndiaDate(useNow());
  const query = useMedications(member.id);
  const medications = query.data ?? [];
  const adherence = useAdherence(member.id);
  const unfinished = medications.filter(item => isUnfinished(item, today));

  if (medications.length === 0) {
    return (
      <QueryView query={query}>
        {() => (
          <EmptyState
            picture="medications"
            title={t('medications.empty.title')}
            message={t('medications.empty.message')}
          />
        )}
      </QueryView>
    );
  }
  return (
    <>
      {unfinished.length > 0 && <ReminderPermissionBanner />}
      <DayDoses memberId={member.id} />
      {adherence && <AdherenceCard {...adherence} />}
      <MedicationList
        title={t('medications.list.current')}
        medications={unfinished}
      />
      {unfinished.length > 0 && openExactAlarmSettings && (
        <ListGroup>
          <ListRow
            icon="alarm-on"
            title={t('medications.permission.exactTitle')}
            subtitle={t('medications.permission.exactMessage')}
            onPress={() => void openExactAlarmSettings()}
          />
        </ListGroup>
      )}
      <MedicationList
        title={t('medications.list.past')}
        medications={medications
          .filter(item => !unfinished.includes(item))
          .reverse()}
      />
    </>
  );
}
