import {useRef, type ReactElement} from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import {useDevice} from '../device/DeviceContext';
import {spacing} from '../theme';
import Chip from './Chip';
import OptionRow from './OptionRow';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  description?: string;
  disabled?: boolean;
}

export interface ChoiceGroupProps<Value> {
  /** The group's accessible name. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  layout?: 'wrap' | 'scroll' | 'list';
}

export default function ChoiceGroup<Value>({
  label,
  options,
  value: selectedValue,
  onChange,
  layout = 'wrap',
}: ChoiceGroupProps<Value>): ReactElement {
  const {haptics} = useDevice();
  const windowWidth = useWindowDimensions().width;
  const scrollRef = useRef<ScrollView>(null);

  /** A screen can open with a chip selected that lies beyond the window's edge. */
  function revealChip({nativeEvent: {layout}}: LayoutChangeEvent): void {
    const hiddenWidth = layout.x + layout.width + spacing.lg - windowWidth;
    if (hiddenWidth > 0) {
      scrollRef.current?.scrollTo({x: hiddenWidth, animated: false});
    }
  }

  function selectValue(value: Value): void {
    haptics.playFeedback('selection');
    onChange(value);
  }

  const group = (
    <View role="radiogroup" aria-label={label} style={styles[layout]}>
      {options.map(({value, ...option}) =>
        layout === 'list' ? (
          <OptionRow
            key={String(value)}
            {...option}
            role="radio"
            isChecked={value === selectedValue}
            onPress={() => selectValue(value)}
          />
        ) : (
          <Chip
            key={String(value)}
            {...option}
            role="radio"
            isSelected={value === selectedValue}
            onLayout={event => value === selectedValue && revealChip(event)}
            onPress={() => selectValue(value)}
          />
        ),
      )}
    </View>
  );

  return layout === 'scroll' ? (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}>
      {group}
    </ScrollView>
  ) : (
    group
  );
}

const styles = StyleSheet.create({
  wrap: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  list: {gap: spacing.sm},
  scroll: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  // Extends over the gutter, so that chips scroll to the screen's edge.
  scroller: {flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg},
});
