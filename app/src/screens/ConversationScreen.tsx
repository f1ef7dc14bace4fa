import { COMMUNITY_TEXT_LIMITS } from '@certspar/core';
import { useRef, useState } from 'react';
import type { FlatList } from 'react-native';
import MessageList from '../components/community/MessageList';
import PersonSheet from '../components/community/PersonSheet';
import DataView from '../components/DataView';
import DraftComposer from '../components/DraftComposer';
import IconButton from '../components/IconButton';
import Notice from '../components/Notice';
import OfflineNotice from '../components/OfflineNotice';
import Screen from '../components/Screen';
import TopBar from '../components/TopBar';
import { useConversation } from '../hooks/community/useConversation';
import { useOnline } from '../hooks/useOnline';
import { useSocketConnected } from '../hooks/useSocket';
import type { ScreenProps } from '../navigation/types';

export default function ConversationScreen({ route }: ScreenProps<'Conversation'>) {
  const { conversation, messages, draft } = useConversation(route.params.conversationId);
  const { title = 'Conversation', type, peer, closed } = conversation.data ?? {};
  const [isSheetOpen, setSheetOpen] = useState(false);
  const list = useRef<FlatList>(null);
  const isOnline = useOnline();
  const isConnected = useSocketConnected();

  const options = peer && (
    <IconButton
      icon="ellipsis-horizontal"
      label="More options"
      onPress={() => setSheetOpen(true)}
    />
  );

  return (
    <Screen
      scrolls={false}
      header={
        <>
          <TopBar
            compact
            leave="back"
            eyebrow={type === 'group' ? 'Group chat' : undefined}
            title={title}
            trailing={options}
          />
          <OfflineNotice consequence="What you type is kept." />
          {isOnline && !isConnected && (
            <Notice hue="caution" icon="sync" message="Reconnecting. What you type is kept." />
          )}
        </>
      }
      footer={
        closed ? (
          <Notice icon="lock-closed" message="You can't message this person." />
        ) : (
          <DraftComposer
            draft={draft}
            label="Write a message"
            limit={COMMUNITY_TEXT_LIMITS.message}
            onSent={() => list.current?.scrollToOffset({ offset: 0, animated: false })}
          />
        )
      }
    >
      <DataView source={conversation}>
        {(shown) => <MessageList ref={list} conversation={shown} source={messages} />}
      </DataView>
      {isSheetOpen && peer && (
        <PersonSheet person={peer} isInDm onClose={() => setSheetOpen(false)} />
      )}
    </Screen>
  );
}
