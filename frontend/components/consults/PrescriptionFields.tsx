import {PRESCRIBING_DECLARATION} from '@kushalam/domain/care/consultTexts';
import {
  MAX_MEDICINE_COUNT,
  type Frequency,
} from '@kushalam/domain/contract/prescriptions';
import type {ReactElement} from 'react';
import {useFieldArray} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {NoteForm} from '../../hooks/consults/useNoteForm';
import {useFormField} from '../../hooks/useFormField';
import {useLanguage} from '../../hooks/useLanguage';
import Button from '../Button';
import Checkbox from '../Checkbox';
import FieldFrame from '../FieldFrame';
import TextField from '../TextField';
import MedicineFields from './MedicineFields';

const EMPTY_MEDICINE = {
  genericName: '',
  strength: '',
  dose: '',
  // No frequency is preselected: a default could be signed unnoticed.
  frequency: '' as Frequency,
  durationDays: '',
  instructions: '',
};

/** The fields of a doctor's prescription or note, after the complaints. */
export default function PrescriptionFields({
  control,
}: Pick<NoteForm, 'control'>): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const {fields, append, remove} = useFieldArray({control, name: 'medicines'});
  const declaration = useFormField(control, 'rulesConfirmed');
  return (
    <>
      <TextField
        control={control}
        name="diagnosis"
        label={t('consults.note.diagnosis')}
      />
      {fields.map((medicine, index) => (
        <MedicineFields
          key={medicine.id}
          control={control}
          index={index}
          onRemove={() => remove(index)}
        />
      ))}
      <Button
        variant="sage"
        icon="add"
        label={t('consults.medicine.add')}
        disabled={fields.length >= MAX_MEDICINE_COUNT}
        onPress={() => append(EMPTY_MEDICINE)}
      />
      <TextField
        control={control}
        name="testsAdvised"
        label={t('consults.note.testsAdvised')}
      />
      <TextField
        multiline
        control={control}
        name="advice"
        label={t('consults.note.doctor.advice')}
        hint={t('consults.note.adviceHint')}
      />
      {fields.length > 0 && (
        <FieldFrame error={declaration.error}>
          <Checkbox
            label={t('consults.note.declaration')}
            description={PRESCRIBING_DECLARATION[language]}
            isChecked={declaration.value === true}
            onChange={declaration.onChange}
          />
        </FieldFrame>
      )}
    </>
  );
}
