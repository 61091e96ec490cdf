import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from '../hooks/useIsLargeText';
import {spacing, TOUCH_TARGET, type IconName} from '../theme';
import Decoration from './Decoration';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  'aria-label'?: string;
}

export default function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  onPress,
  'aria-label': ariaLabel,
}: ListRowProps): ReactElement {
  const isStacked = useIsLargeText();
  const content = (
    <>
      <Decoration>{icon ? <Icon name={icon} /> : leading}</Decoration>
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle ? (
          <Text variant="small" color="muted">
            {subtitle}
          </Text>
        ) : null}
        {isStacked && trailing ? (
          <View style={styles.stacked}>{trailing}</View>
        ) : null}
      </View>
      {!isStacked && trailing}
    </>
  );
  return onPress ? (
    <Touchable
      aria-label={ariaLabel}
      onPress={() => onPress()}
      style={styles.row}>
      {content}
      <Icon name="chevron-right" />
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: TOUCH_TARGET + spacing.sm,
    paddingVertical: 10,
  },
  text: {flex: 1},
  stacked: {alignItems: 'flex-start', paddingTop: spacing.xs},
});
