import {
  Children,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';
import Row from './Row';

/** Buttons side by side, which stack when their labels do not fit. */
export default function ButtonRow({
  children,
}: PropsWithChildren): ReactElement | null {
  const buttons = Children.toArray(children).filter(isValidElement);
  if (buttons.length === 0) {
    return null;
  }
  return (
    <Row wrap gap={spacing.sm}>
      {buttons.map(child => (
        <View key={child.key} style={styles.cell}>
          {child}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: {flexGrow: 1, minWidth: '40%', maxWidth: '100%'},
});
