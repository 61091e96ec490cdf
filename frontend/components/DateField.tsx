import {toIndiaDate, type PlainDate} from '@kushalam/domain/time';
import {useState, type ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {useDevice} from '../device/DeviceContext';
import {useFormat} from '../hooks/useFormat';
import {useFormField, type FormFieldProps} from '../hooks/useFormField';
import {useLanguage} from '../hooks/useLanguage';
import FieldFrame, {fieldStyles} from './FieldFrame';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

interface DateFieldProps<
  Input extends FieldValues,
  Output,
> extends FormFieldProps<Input, Output> {
  minDate?: PlainDate;
  maxDate?: PlainDate;
}

export default function DateField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  minDate,
  maxDate,
}: DateFieldProps<Input, Output>): ReactElement {
  const {t} = useTranslation();
  const {DateTimePicker, clock} = useDevice();
  const language = useLanguage();
  const format = useFormat();
  const {value, error, onChange} = useFormField(control, name);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const valueLabel = value ? format.date(value) : t('common.chooseDate');

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}: ${valueLabel}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerOpen(true);
        }}
        style={[fieldStyles.box, styles.box, !!error && fieldStyles.invalid]}>
        <Text color={value ? 'ink' : 'muted'}>{valueLabel}</Text>
        <Icon name="event" />
      </Touchable>
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          initialValue={value || (maxDate ?? toIndiaDate(clock.now()))}
          minimumDate={minDate}
          maximumDate={maxDate}
          language={language}
          title={label}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onConfirm={date => {
            setIsPickerOpen(false);
            onChange(date);
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
