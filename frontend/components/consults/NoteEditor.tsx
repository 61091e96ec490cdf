import {CONSULT_MODE_NAMES} from '@kushalam/domain/care/consultTexts';
import type {Job} from '@kushalam/domain/contract/jobs';
import type {ConsultantKind} from '@kushalam/domain/contract/providers';
import {joinDetails} from '@kushalam/domain/text';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useNoteForm} from '../../hooks/consults/useNoteForm';
import {useLanguage} from '../../hooks/useLanguage';
import {useScreenExit} from '../../hooks/useScreenExit';
import {showToast} from '../../utils/toast';
import AttachmentList from '../bookings/AttachmentList';
import StaleNotice from '../bookings/StaleNotice';
import Button from '../Button';
import ErrorMessage from '../ErrorMessage';
import Screen from '../Screen';
import Text from '../Text';
import TextField from '../TextField';
import NoteReviewDialog from './NoteReviewDialog';
import PrescriptionFields from './PrescriptionFields';

interface NoteEditorProps {
  job: Job;
  kind: ConsultantKind;
}

export default function NoteEditor({job, kind}: NoteEditorProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const {closeScreen} = useScreenExit();
  const {patientName, patientGender, consult} = job;
  const {form, review} = useNoteForm(job, () => {
    closeScreen();
    showToast({title: t('consults.note.filed', {name: patientName})});
  });
  const hasErrors = Object.keys(form.formState.errors).length > 0;
  const isStale = !job.actions.includes('write_note') && !review;

  return (
    <Screen
      title={t(`consults.note.${kind}.title`)}
      subtitle={joinDetails([
        `${patientName}, ${job.patientAge}`,
        patientGender && t(`common.genders.${patientGender}`),
        consult?.mode && CONSULT_MODE_NAMES[consult.mode][language],
      ])}
      footer={
        isStale ? (
          <StaleNotice status={job.statusLabel} />
        ) : (
          <>
            {hasErrors && <ErrorMessage message={t('common.errors.fields')} />}
            <Button label={t('consults.note.review')} onPress={form.submit} />
          </>
        )
      }>
      {consult && consult.attachments.length > 0 && (
        <AttachmentList attachments={consult.attachments} />
      )}
      <TextField
        multiline
        control={form.control}
        name="complaints"
        label={t('consults.note.complaints')}
      />
      {kind === 'doctor' ? (
        <PrescriptionFields control={form.control} />
      ) : (
        <TextField
          multiline
          control={form.control}
          name="advice"
          label={t('consults.note.nutritionist.advice')}
          style={styles.dietPlan}
        />
      )}
      <Text variant="small" color="muted" align="center">
        {t('consults.note.draft')}
      </Text>
      {review && (
        <NoteReviewDialog
          review={review}
          kind={kind}
          patientName={patientName}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  dietPlan: {minHeight: 240},
});
