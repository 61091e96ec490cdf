import type {Member} from '@kushalam/domain/contract/family';
import type {Medication} from '@kushalam/domain/contract/medications';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useMedicationForm} from '../../hooks/medications/useMedicationForm';
import {useScreenExit} from '../../hooks/useScreenExit';
import Callout from '../Callout';
import FormScreen from '../FormScreen';
import TextField from '../TextField';
import CourseFields from './CourseFields';
import DoseTimesField from './DoseTimesField';
import StopMedicationButton from './StopMedicationButton';

interface MedicationEditorProps {
  member: Member;
  /** Omitted when adding. */
  medication?: Medication;
}

export default function MedicationEditor({
  member,
  medication,
}: MedicationEditorProps): ReactElement {
  const {t} = useTranslation();
  const {closeScreen} = useScreenExit();
  const closeEditor = (): void => closeScreen();
  const form = useMedicationForm(member.id, medication, closeEditor);
  const {control} = form;

  return (
    <FormScreen
      title={t(medication ? 'medications.edit' : 'medications.add')}
      subtitle={member.name}
      form={form}>
      {medication && (
        <Callout
          tone="mist"
          icon="history"
          message={t(
            medication.active
              ? 'medications.form.editNote'
              : 'medications.form.stoppedNote',
          )}
        />
      )}
      <TextField
        control={control}
        name="name"
        label={t('medications.form.name')}
        hint={t('medications.form.nameHint')}
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="dose"
        label={t('medications.form.dose')}
        hint={t('medications.form.doseHint')}
      />
      <DoseTimesField control={control} />
      <CourseFields control={control} />
      {medication && (
        <StopMedicationButton
          medication={medication}
          form={form}
          onChanged={closeEditor}
        />
      )}
    </FormScreen>
  );
}
