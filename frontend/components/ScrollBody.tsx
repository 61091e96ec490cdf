import type {PropsWithChildren, ReactElement, Ref} from 'react';
import {
  RefreshControl,
  ScrollView,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {usePullToRefresh} from '../hooks/usePullToRefresh';
import {spacing} from '../theme';

interface ScrollBodyProps extends PropsWithChildren {
  ref?: Ref<ScrollView>;
  onRefresh?: () => Promise<unknown>;
  style?: StyleProp<ViewStyle>;
}

export default function ScrollBody({
  ref,
  onRefresh,
  style,
  children,
}: ScrollBodyProps): ReactElement {
  const pullToRefresh = usePullToRefresh(onRefresh);
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...pullToRefresh} />}
      contentContainerStyle={[styles.content, style]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {padding: spacing.lg, gap: spacing.md},
});
