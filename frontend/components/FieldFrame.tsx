import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing, TOUCH_TARGET} from '../theme';
import ErrorMessage from './ErrorMessage';
import Text from './Text';

interface FieldFrameProps extends PropsWithChildren {
  label?: string;
  hint?: string;
  error?: string;
}

/** A field's label above its control, and its error or hint below. */
export default function FieldFrame({
  label,
  hint,
  error,
  children,
}: FieldFrameProps): ReactElement {
  return (
    <View style={styles.field}>
      {label ? <Text variant="smallStrong">{label}</Text> : null}
      {children}
      {error ? <ErrorMessage message={error} /> : null}
      {hint && !error ? (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: TOUCH_TARGET + spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.box,
    borderWidth: 2,
    borderColor: colors.mist,
    backgroundColor: colors.mist,
  },
  focused: {borderColor: colors.forest, backgroundColor: colors.white},
  invalid: {borderColor: colors.red},
});

const styles = StyleSheet.create({
  // The padding keeps a hint nearer to its own control than to the next label.
  field: {gap: 6, paddingBottom: spacing.xs},
});
