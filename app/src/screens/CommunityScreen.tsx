import { useState } from 'react';
import Inbox from '../components/community/Inbox';
import Timeline from '../components/community/Timeline';
import { unreadLabel } from '../components/community/wording';
import IconButton from '../components/IconButton';
import OfflineNotice from '../components/OfflineNotice';
import Screen from '../components/Screen';
import Switcher from '../components/Switcher';
import TopBar from '../components/TopBar';
import { useUnreadCount } from '../hooks/community/useUnreadCount';
import type { ScreenProps } from '../navigation/types';

export default function CommunityScreen({ navigation }: ScreenProps<'Community'>) {
  const [view, setView] = useState<'timeline' | 'messages'>('timeline');
  const unread = useUnreadCount();
  const views = [
    { value: 'timeline', label: 'Timeline' },
    { value: 'messages', label: unread > 0 ? `Messages (${unreadLabel(unread)})` : 'Messages' },
  ] as const;

  function writePost() {
    setView('timeline');
    navigation.navigate('NewPost');
  }

  return (
    <Screen
      scrolls={false}
      header={
        <>
          <TopBar
            eyebrow="Study together"
            title="Community"
            trailing={<IconButton icon="add" label="New post" kind="primary" onPress={writePost} />}
          />
          <Switcher<typeof view> options={views} value={view} onChange={setView} />
          <OfflineNotice consequence="Posts and messages need a connection." />
        </>
      }
    >
      {view === 'timeline' ? <Timeline /> : <Inbox />}
    </Screen>
  );
}
