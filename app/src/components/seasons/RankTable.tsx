import { RANKINGS_SIZE, type Rankings } from '@certspar/core';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { usePinnedRow } from '../../hooks/seasons/usePinnedRow';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import AppText from '../AppText';
import Stack from '../Stack';
import RankRow from './RankRow';
import TableLine from './TableLine';

interface Props {
  rankings: Rankings;
  /** These two scroll with the table. */
  above: ReactElement;
  below: ReactElement;
  onRefresh(): Promise<unknown>;
}

/** The top of a season. The learner's own row clings to an edge while it is out of view. */
export default function RankTable({ rankings: { items, me }, above, below, onRefresh }: Props) {
  const isListed = items.some(({ userId }) => userId === me?.userId);
  const rows = me && !isListed ? [...items, me] : items;
  const ownIndex = rows.findIndex(({ userId }) => userId === me?.userId);
  const { edge, listProps } = usePinnedRow(ownIndex);
  const refreshControl = usePullToRefresh(onRefresh);

  return (
    <View style={styles.frame}>
      <FlatList
        {...listProps}
        data={rows}
        // By place, so that what is in view stays true when players move.
        keyExtractor={(_, index) => String(index)}
        renderItem={({ item, index }) => (
          <RankRow
            entry={item}
            isOwn={index === ownIndex}
            style={index === rows.length - 1 && styles.last}
          />
        )}
        ListHeaderComponent={
          <Stack gap="md">
            {above}
            {rows.length > 0 && (
              <TableLine
                style={styles.first}
                record={<AppText variant="label">W–L</AppText>}
                rating={<AppText variant="label">Rating</AppText>}
              >
                <AppText grow variant="label" role="heading">
                  Top {RANKINGS_SIZE}
                </AppText>
              </TableLine>
            )}
          </Stack>
        }
        ListFooterComponent={below}
        ListFooterComponentStyle={styles.below}
        refreshControl={refreshControl}
        showsVerticalScrollIndicator={false}
      />
      {me && edge && (
        <RankRow
          isOwn
          entry={me}
          style={[styles.pinned, edge === 'top' ? styles.first : styles.last, styles[edge]]}
        />
      )}
    </View>
  );
}

const corner = theme.radius.card;

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    marginTop: theme.space.xs,
    marginBottom: theme.size.centreTabLift + theme.space.md,
    borderRadius: corner,
    overflow: 'hidden',
  },
  first: { borderTopLeftRadius: corner, borderTopRightRadius: corner },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: corner, borderBottomRightRadius: corner },
  below: { marginTop: theme.space.md },
  pinned: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  top: { top: 0, borderBottomWidth: 1, borderBottomColor: theme.colors.accent },
  bottom: { bottom: 0, borderTopColor: theme.colors.accent },
});
