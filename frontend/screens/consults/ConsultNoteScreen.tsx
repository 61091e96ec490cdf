import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import NoteEditor from '../../components/consults/NoteEditor';
import PendingScreen from '../../components/consults/PendingScreen';
import {useJob} from '../../hooks/jobs/useJobs';
import {useUser} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/routes';

export default function ConsultNoteScreen({
  route,
}: ScreenProps<'ConsultNote'>): ReactElement {
  const {t} = useTranslation();
  const query = useJob(route.params.bookingId);
  const kind = useUser()?.role === 'doctor' ? 'doctor' : 'nutritionist';
  return query.data ? (
    <NoteEditor key={query.data.id} job={query.data} kind={kind} />
  ) : (
    <PendingScreen title={t(`consults.note.${kind}.title`)} query={query} />
  );
}
