import {FlashList} from '@shopify/flash-list';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {usePullToRefresh} from '../hooks/usePullToRefresh';
import {spacing} from '../theme';
import Button from './Button';
import QueryView, {type QueryStatus} from './QueryView';
import ScreenFrame from './ScreenFrame';
import ScreenHeader, {type ScreenHeaderProps} from './ScreenHeader';

interface ListQuery extends QueryStatus {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

interface ListScreenProps<Item> extends ScreenHeaderProps {
  query: ListQuery;
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactNode;
  getKey: (item: Item) => string;
  getItemType?: (item: Item) => string;
  /** Scrolls with the list, above its items. */
  header?: ReactNode;
  empty: ReactNode;
  footer?: ReactNode;
  /** Sheets and dialogs. */
  children?: ReactNode;
}

export default function ListScreen<Item>({
  query,
  items,
  renderItem,
  getKey,
  getItemType,
  header,
  empty,
  footer,
  children,
  ...headerProps
}: ListScreenProps<Item>): ReactElement {
  const {t} = useTranslation();
  const pullToRefresh = usePullToRefresh(query.refetch);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) {
      void query.fetchNextPage?.();
    }
  }

  return (
    <ScreenFrame
      header={<ScreenHeader {...headerProps} />}
      footer={footer}
      query={query}>
      <FlashList
        {...pullToRefresh}
        data={items}
        keyExtractor={getKey}
        getItemType={getItemType}
        renderItem={({item, index}) => (
          <View style={styles.item}>{renderItem(item, index)}</View>
        )}
        ListHeaderComponent={
          header ? <View style={styles.item}>{header}</View> : null
        }
        ListEmptyComponent={<QueryView query={query}>{() => empty}</QueryView>}
        ListFooterComponent={
          query.hasNextPage ? (
            <Button
              variant="secondary"
              label={t('common.showMore')}
              isLoading={query.isFetchingNextPage}
              onPress={loadNextPage}
            />
          ) : null
        }
        onEndReached={loadNextPage}
        // The default keeps the first visible row in place, which hides a row added above it.
        maintainVisibleContentPosition={{disabled: true}}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {padding: spacing.lg},
  item: {gap: spacing.md, paddingBottom: spacing.md},
});
