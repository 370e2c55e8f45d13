import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { PagedQueryResult, QueryResult, Row } from '@/api';
import { spacing } from '@/theme';

import { CardSegment } from '../layout/Card';
import { useContentPadding } from '../layout/ScreenFrame';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { isStale, QueryPlaceholder, StaleDataNotice } from './QueryContent';
import { SkeletonRows } from './Skeleton';

interface QueryListProps<Item> {
  query: QueryResult<Item[]> | PagedQueryResult<Item>;
  renderItem(item: Item, previousItem: Item | undefined): ReactElement;
  /** `grouped` draws one card around all rows; with `separate`, each row draws its own. */
  layout?: 'grouped' | 'separate';
  header?: ReactNode;
  empty: EmptyStateProps;
  skeleton?: ReactNode;
  /** Extra space under the last row, for a floating button. */
  bottomPadding?: number;
}

/** A virtualised list in every state of `query`, which loads the next page near its end. */
export function QueryList<Item extends Row>({ query, renderItem, layout = 'grouped', ...props }: QueryListProps<Item>) {
  const { t } = useTranslation();
  const padding = useContentPadding();
  const items = query.data ?? [];
  const loadMore = 'loadMore' in query && query.hasMore && query.isLive ? query.loadMore : undefined;

  return (
    <FlashList
      testID="query-list"
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => {
        const row = renderItem(item, items[index - 1]);
        if (layout === 'separate') return <View style={styles.separateRow}>{row}</View>;
        return (
          <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
            {row}
          </CardSegment>
        );
      }}
      ListHeaderComponent={
        <View style={[styles.header, (!!props.header || isStale(query)) && styles.separateRow]}>
          {props.header}
          <StaleDataNotice query={query} />
        </View>
      }
      ListEmptyComponent={
        query.data && !loadMore ? (
          <EmptyState {...props.empty} />
        ) : (
          <QueryPlaceholder query={query} skeleton={props.skeleton ?? <SkeletonRows />} />
        )
      }
      ListFooterComponent={
        <View style={{ paddingBottom: props.bottomPadding }}>
          {loadMore && items.length > 0 && (
            <ActivityIndicator aria-label={t('common.loading')} style={styles.spinner} />
          )}
        </View>
      }
      onEndReached={loadMore}
      onEndReachedThreshold={0.3}
      // By default a new first row would appear above the visible area even at the top of the list.
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: spacing.lg }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={padding}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  separateRow: { paddingBottom: spacing.md },
  spinner: { padding: spacing.lg },
});
