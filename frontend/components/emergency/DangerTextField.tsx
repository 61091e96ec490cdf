import {findDangerSigns} from '@kushalam/domain/emergency/findDangerSigns';
import {useDeferredValue, useMemo, type ReactElement} from 'react';
import {useWatch, type FieldValues} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import TextField, {type TextFieldProps} from '../TextField';
import DangerCard from './DangerCard';

/** A text field that shows the emergency numbers while its text describes a danger sign. It never blocks the form. */
export default function DangerTextField<Input extends FieldValues, Output>(
  props: TextFieldProps<Input, Output>,
): ReactElement {
  const text = useDeferredValue<string>(
    useWatch({control: props.control, name: props.name}) ?? '',
  );
  const signs = useMemo(() => findDangerSigns(text), [text]);

  return (
    <View style={styles.field}>
      {/* Above the field, because the keyboard covers whatever is below it. */}
      <DangerCard signs={signs} />
      <TextField multiline {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.md},
});
