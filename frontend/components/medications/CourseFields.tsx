import {addDays} from '@kushalam/domain/time';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {MedicationForm} from '../../hooks/medications/useMedicationForm';
import {useFormField} from '../../hooks/useFormField';
import Checkbox from '../Checkbox';
import DateField from '../DateField';

const DEFAULT_COURSE_DAY_COUNT = 7;

export default function CourseFields({
  control,
}: Pick<MedicationForm, 'control'>): ReactElement {
  const {t} = useTranslation();
  const startDate = useWatch({control, name: 'startDate'});
  const {value, onChange} = useFormField(control, 'endDate');
  return (
    <>
      <DateField
        control={control}
        name="startDate"
        label={t('medications.form.startDate')}
      />
      <Checkbox
        label={t('medications.form.ongoing')}
        isChecked={!value}
        onChange={isOngoing =>
          onChange(
            isOngoing ? null : addDays(startDate, DEFAULT_COURSE_DAY_COUNT - 1),
          )
        }
      />
      {value ? (
        <DateField
          control={control}
          name="endDate"
          label={t('medications.form.endDate')}
        />
      ) : null}
    </>
  );
}
