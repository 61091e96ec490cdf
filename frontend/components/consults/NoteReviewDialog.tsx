import {FREQUENCY_NAMES} from '@kushalam/domain/care/consultTexts';
import type {ConsultantKind} from '@kushalam/domain/contract/providers';
import {joinDetails} from '@kushalam/domain/text';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {NoteReview} from '../../hooks/consults/useNoteForm';
import {useLanguage} from '../../hooks/useLanguage';
import ConfirmDialog from '../ConfirmDialog';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';

interface NoteReviewDialogProps {
  review: NoteReview;
  kind: ConsultantKind;
  patientName: string;
}

export default function NoteReviewDialog({
  review,
  kind,
  patientName,
}: NoteReviewDialogProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const {diagnosis, medicines, testsAdvised, advice} = review.note;
  return (
    <ConfirmDialog
      isVisible
      title={t('consults.note.review')}
      message={t('consults.note.final', {name: patientName})}
      confirmLabel={t('consults.note.sign')}
      cancelLabel={t('common.edit')}
      isLoading={review.isSigning}
      error={review.error}
      onConfirm={review.signNote}
      onCancel={review.closeReview}>
      <ListGroup>
        {diagnosis !== '' && (
          <ListRow title={t('consults.note.diagnosis')} subtitle={diagnosis} />
        )}
        {medicines.map((medicine, index) => (
          <ListRow
            key={index}
            icon="medication"
            title={`${medicine.genericName} ${medicine.strength}`}
            subtitle={joinDetails([
              medicine.dose,
              FREQUENCY_NAMES[medicine.frequency][language],
              t('consults.medicine.days', {count: medicine.durationDays}),
              medicine.instructions,
            ])}
          />
        ))}
        {testsAdvised !== '' && (
          <ListRow
            title={t('consults.note.testsAdvised')}
            subtitle={testsAdvised}
          />
        )}
        {advice !== '' && (
          <ListRow
            title={t(`consults.note.${kind}.advice`)}
            subtitle={advice}
          />
        )}
      </ListGroup>
    </ConfirmDialog>
  );
}
