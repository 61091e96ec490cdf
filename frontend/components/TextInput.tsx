import {useState, type ReactElement, type Ref} from 'react';
import {
  TextInput as NativeTextInput,
  StyleSheet,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import {useDevice} from '../device/DeviceContext';
import {colors, textVariants} from '../theme';
import {getFontFamily} from '../theme/fonts';
import FieldFrame, {fieldStyles} from './FieldFrame';

/** Three lines at the default text size. */
const MULTILINE_HEIGHT = 96;

export interface TextInputProps extends NativeTextInputProps {
  label: string;
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  ref?: Ref<NativeTextInput>;
}

export default function TextInput({
  label,
  isLabelHidden = false,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  ...props
}: TextInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const {useFontScale} = useDevice();
  const minHeight = MULTILINE_HEIGHT * useFontScale();
  const visibleText = props.value || props.placeholder || '';
  return (
    <FieldFrame
      label={isLabelHidden ? undefined : label}
      hint={hint}
      error={error}>
      <NativeTextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        placeholderTextColor={colors.muted}
        cursorColor={colors.forest}
        {...props}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          fieldStyles.box,
          styles.input,
          {fontFamily: getFontFamily(visibleText, false)},
          props.multiline && [styles.multiline, {minHeight}],
          isFocused && fieldStyles.focused,
          !!error && fieldStyles.invalid,
          style,
        ]}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    fontSize: textVariants.body.fontSize,
    color: colors.ink,
    // The border shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {textAlignVertical: 'top'},
});
