import {oneTimeCodeSchema} from '@kushalam/domain/contract/fields';
import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {spacing, textVariants} from '../theme';
import {getFontFamily} from '../theme/fonts';
import TextField, {type TextFieldProps} from './TextField';

/** A field for a 6-digit code. `onComplete` runs once the sixth digit is typed or pasted. */
export default function CodeField<Input extends FieldValues, Output>({
  onComplete,
  ...props
}: TextFieldProps<Input, Output> & {onComplete: () => void}): ReactElement {
  return (
    <TextField
      {...props}
      inputMode="numeric"
      placeholder="••••••"
      maxFontSizeMultiplier={1.5}
      onSubmitEditing={onComplete}
      onChangeText={text => {
        if (oneTimeCodeSchema.safeParse(text).success) {
          onComplete();
        }
      }}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 64,
    fontFamily: getFontFamily('', true),
    fontSize: textVariants.headline.fontSize,
    letterSpacing: spacing.md,
    textAlign: 'center',
  },
});
