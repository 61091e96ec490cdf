import {MAX_DAILY_DOSE_COUNT} from '@kushalam/domain/contract/medications';
import {getFieldErrorMessage} from '@kushalam/domain/contract/problem';
import {fromIndiaTime, toIndiaDate} from '@kushalam/domain/time';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useDevice} from '../../device/DeviceContext';
import type {MedicationForm} from '../../hooks/medications/useMedicationForm';
import {useFormat} from '../../hooks/useFormat';
import {useFormField} from '../../hooks/useFormField';
import {useLanguage} from '../../hooks/useLanguage';
import {useNow} from '../../hooks/useNow';
import {spacing} from '../../theme';
import Chip from '../Chip';
import FieldFrame from '../FieldFrame';
import Row from '../Row';

const SUGGESTED_TIMES = ['08:00', '14:00', '20:00', '22:00'];

/** Suggested and chosen times as chips that toggle, and a picker for any other time. */
export default function DoseTimesField({
  control,
}: Pick<MedicationForm, 'control'>): ReactElement {
  const {t} = useTranslation();
  const {DateTimePicker} = useDevice();
  const language = useLanguage();
  const format = useFormat();
  const today = toIndiaDate(useNow());
  const {value, error, onChange} = useFormField(control, 'times');
  const times = value as string[];
  const [offeredTimes, setOfferedTimes] = useState([
    ...SUGGESTED_TIMES,
    ...times,
  ]);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isRepeated, setIsRepeated] = useState(false);

  function changeTimes(nextTimes: string[]): void {
    setIsRepeated(false);
    onChange(nextTimes.sort());
  }

  function addPickedTime(time: string): void {
    setIsPickerOpen(false);
    if (times.includes(time)) {
      setIsRepeated(true);
    } else {
      setOfferedTimes([...offeredTimes, time]);
      changeTimes([...times, time]);
    }
  }

  return (
    <FieldFrame
      label={t('medications.form.times')}
      hint={t('medications.form.timesHint')}
      error={
        isRepeated
          ? getFieldErrorMessage('repeated_dose_time', language)
          : error
      }>
      <Row
        wrap
        gap={spacing.sm}
        role="group"
        aria-label={t('medications.form.times')}>
        {[...new Set(offeredTimes)].sort().map(time => {
          const isSelected = times.includes(time);
          return (
            <Chip
              key={time}
              label={format.time(fromIndiaTime(today, time))}
              icon={isSelected ? 'check' : 'schedule'}
              isSelected={isSelected}
              onPress={() =>
                changeTimes(
                  isSelected
                    ? times.filter(other => other !== time)
                    : [...times, time],
                )
              }
            />
          );
        })}
        <Chip
          role="button"
          icon="add"
          label={t('medications.form.otherTime')}
          disabled={times.length >= MAX_DAILY_DOSE_COUNT}
          onPress={() => {
            Keyboard.dismiss();
            setIsPickerOpen(true);
          }}
        />
      </Row>
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          initialValue="09:00"
          language={language}
          title={t('medications.form.otherTime')}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onConfirm={addPickedTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
