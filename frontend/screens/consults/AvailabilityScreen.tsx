import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import PendingScreen from '../../components/consults/PendingScreen';
import ScheduleEditor from '../../components/consults/ScheduleEditor';
import {useSchedule} from '../../hooks/consults/useSchedule';

export default function AvailabilityScreen(): ReactElement {
  const {t} = useTranslation();
  const query = useSchedule();
  return query.data ? (
    <ScheduleEditor schedule={query.data} />
  ) : (
    <PendingScreen title={t('consults.availability.title')} query={query} />
  );
}
