import type { Conversation, Message } from '@certspar/core';
import type { Ref } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import type { Paged } from '../../hooks/useServerData';
import DataView from '../DataView';
import ErrorNotice from '../ErrorNotice';
import Spinner from '../Spinner';
import StateMessage from '../StateMessage';
import MessageBubble from './MessageBubble';

interface Props {
  source: Paged<Message>;
  conversation: Conversation;
  ref: Ref<FlatList<Message>>;
}

/** The newest message at the bottom, and older pages as it scrolls up. */
export default function MessageList({ source, conversation, ref }: Props) {
  const isDm = conversation.type === 'dm';
  if (source.data?.length === 0) {
    const detail = isDm ? 'Say hello.' : 'Say hello to everyone who is studying for this exam.';
    return conversation.closed ? (
      <StateMessage icon="chatbubbles" title="No messages to show" />
    ) : (
      <StateMessage icon="chatbubbles" title="No messages yet" detail={detail} />
    );
  }

  return (
    <DataView source={source}>
      {(messages) => (
        <>
          <ErrorNotice error={source.error} onRetry={source.reload} />
          <FlatList
            ref={ref}
            inverted
            role="log"
            aria-label="Messages"
            data={messages}
            keyExtractor={({ id }) => id}
            renderItem={({ item, index }) => (
              <MessageBubble
                message={item}
                isInDm={isDm}
                startsRun={messages[index + 1]?.senderId !== item.senderId}
              />
            )}
            onEndReached={source.loadMore}
            onEndReachedThreshold={0.5}
            // A new message moves the list only for someone who is at its bottom.
            maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: 80 }}
            ListFooterComponent={source.isLoadingMore ? <Spinner /> : null}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          />
        </>
      )}
    </DataView>
  );
}

const styles = StyleSheet.create({
  content: { gap: theme.space.xs },
});
