import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { theme, type Space } from '../constants/theme';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import type { Loadable, Paged } from '../hooks/useServerData';
import DataView from './DataView';
import ErrorNotice from './ErrorNotice';
import Spinner from './Spinner';

interface Props<Item> {
  source: Loadable<Item[]> & Partial<Paged<Item>>;
  renderItem(item: Item): ReactElement;
  empty: ReactElement;
  header?: ReactElement;
  gap?: Space;
}

/** A long list with its four states, pull to refresh, and more pages as it scrolls. */
export default function PagedList<Item extends { id: string | number }>(props: Props<Item>) {
  const { source, renderItem, empty, header, gap = 'sm' } = props;
  const refreshControl = usePullToRefresh(source.reload);

  const staleNotice = source.data && <ErrorNotice error={source.error} onRetry={source.reload} />;
  return (
    <FlatList
      // So that a keyboard can scroll a list which holds no control.
      tabIndex={0}
      data={source.data}
      keyExtractor={({ id }) => String(id)}
      renderItem={({ item }) => renderItem(item)}
      onEndReached={source.loadMore}
      ListHeaderComponent={header}
      ListEmptyComponent={<DataView source={source}>{() => empty}</DataView>}
      ListFooterComponent={source.isLoadingMore ? <Spinner /> : staleNotice}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { gap: theme.space[gap] }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: theme.space.xxl },
});
