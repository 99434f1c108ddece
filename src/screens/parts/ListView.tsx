import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { observer } from 'mobx-react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../components/theme';
import type { PagedList } from '../../modules/loading';
import { usePull } from './useFresh';
import { Waiting } from './Waiting';

interface Props<Item extends { id: string }> {
  list: PagedList<Item>;
  renderItem: ListRenderItem<Item>;
  header: ReactElement;
  empty: ReactElement;
}

/** A paged list with its loading, empty and error states, and pull to refresh. */
export const ListView = observer(function ListView<Item extends { id: string }>({
  list,
  renderItem,
  header,
  empty,
}: Props<Item>) {
  const pull = usePull(list);
  const loadMore = (): void => void list.loadMore();
  const placeholder =
    list.state === 'ready' ? (
      empty
    ) : (
      <Waiting hasFailed={list.state === 'failed'} onRetry={() => list.refresh()} />
    );
  return (
    <FlashList
      data={list.items}
      renderItem={renderItem}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={placeholder}
      ListFooterComponent={
        list.more === 'idle' ? null : (
          <Waiting hasFailed={list.more === 'failed'} onRetry={loadMore} />
        )
      }
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      // A new entry belongs in view at the top, not scrolled away above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      {...pull}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.l, paddingBottom: space.l },
  header: { gap: space.m, paddingTop: space.xs, paddingBottom: space.m },
});
