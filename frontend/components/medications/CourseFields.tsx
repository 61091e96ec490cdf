import {addDays} from '@kushalam/domain/time';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDevice} from '../../device/DeviceContext';
import type {MedicationForm} from '../../hooks/medications/useMedicationForm';
import {useFormField} from '../../hooks/useFormField';
import Checkbox from '../Checkbox';
import DateField from '../DateField';
import Row from '../Row';

const DEFAULT_COURSE_DAY_COUNT = 7;
const DATE_FIELD_WIDTH = 170;

export default function CourseFields({
  control,
}: Pick<MedicationForm, 'control'>): ReactElement {
  const {t} = useTranslation();
  const startDate = useWatch({control, name: 'startDate'});
  const {value, onChange} = useFormField(control, 'endDate');
  const {useFontScale} = useDevice();
  const cellStyle = {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: DATE_FIELD_WIDTH * useFontScale(),
  };
  return (
    <>
      <Row wrap align="flex-start">
        <View style={cellStyle}>
          <DateField
            control={control}
            name="startDate"
            label={t('medications.form.startDate')}
          />
        </View>
        {value ? (
          <View style={cellStyle}>
            <DateField
              control={control}
              name="endDate"
              label={t('medications.form.endDate')}
            />
          </View>
        ) : null}
      </Row>
      <Checkbox
        label={t('medications.form.ongoing')}
        isChecked={!value}
        onChange={isOngoing =>
          onChange(
            isOngoing ? null : addDays(startDate, DEFAULT_COURSE_DAY_COUNT - 1),
          )
        }
      />
    </>
  );
}
