import NativePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import {Platform, StyleSheet} from 'react-native';
import Button from '../../components/Button';
import Sheet from '../../components/Sheet';
import type {DateTimePickerProps} from '../views';

// The native pickers work in the phone's time zone, so values are parsed and formatted as local time.
const FORMATS = {date: 'YYYY-MM-DD', time: 'HH:mm'};
/** With a maximum and no minimum, Android's picker stops at 1970. */
const DEFAULT_MINIMUM_DATE = '1900-01-01';

interface NativeOptions {
  mode: DateTimePickerProps['mode'];
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  minuteInterval: DateTimePickerProps['minuteInterval'];
}

function getNativeOptions({
  mode,
  initialValue,
  minimumDate = DEFAULT_MINIMUM_DATE,
  maximumDate,
  minuteInterval,
}: DateTimePickerProps): NativeOptions {
  const localTime =
    mode === 'date' ? `${initialValue}T12:00` : `2000-01-01T${initialValue}`;
  return {
    mode,
    minuteInterval,
    value: dayjs(localTime).toDate(),
    minimumDate: mode === 'date' ? dayjs(minimumDate).toDate() : undefined,
    maximumDate: maximumDate
      ? dayjs(maximumDate).endOf('day').toDate()
      : undefined,
  };
}

function AndroidPicker(props: DateTimePickerProps): null {
  const {mode} = props;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getNativeOptions(props),
      // A spinner reaches a distant year of birth faster than the calendar.
      display: mode === 'date' ? 'spinner' : 'default',
      positiveButton: {label: props.confirmLabel},
      negativeButton: {label: props.cancelLabel},
      onValueChange: (_event, date) =>
        props.onConfirm(dayjs(date).format(FORMATS[mode])),
      onDismiss: props.onCancel,
      onError: props.onCancel,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function IosPicker(props: DateTimePickerProps): ReactElement {
  const options = getNativeOptions(props);
  const [value, setValue] = useState(options.value);
  const confirmValue = (): void =>
    props.onConfirm(dayjs(value).format(FORMATS[props.mode]));
  return (
    <Sheet
      isVisible
      title={props.title}
      onClose={props.onCancel}
      footer={<Button label={props.confirmLabel} onPress={confirmValue} />}>
      <NativePicker
        {...options}
        value={value}
        style={styles.spinner}
        display="spinner"
        themeVariant="light"
        locale={`${props.language}-IN`}
        onValueChange={(_event, date) => setValue(date)}
      />
    </Sheet>
  );
}

export default Platform.OS === 'ios' ? IosPicker : AndroidPicker;

const styles = StyleSheet.create({
  spinner: {alignSelf: 'center'},
});
