import { COMMUNITY_TEXT_LIMITS } from '@certspar/core';
import AppText from '../components/AppText';
import Button from '../components/Button';
import CommentCard from '../components/community/CommentCard';
import PostCard from '../components/community/PostCard';
import DataView from '../components/DataView';
import DraftComposer from '../components/DraftComposer';
import GroupLabel from '../components/GroupLabel';
import OfflineNotice from '../components/OfflineNotice';
import PagedList from '../components/PagedList';
import Screen from '../components/Screen';
import Stack from '../components/Stack';
import StateMessage from '../components/StateMessage';
import TopBar from '../components/TopBar';
import { usePost } from '../hooks/community/usePost';
import { useLeave } from '../hooks/useLeave';
import type { ScreenProps } from '../navigation/types';

export default function PostScreen({ route }: ScreenProps<'Post'>) {
  const { post, isGone, comments, draft } = usePost(route.params.postId);
  const leave = useLeave();
  const header = (
    <>
      <TopBar title="Post" leave="back" />
      <OfflineNotice consequence="What you type is kept." />
    </>
  );

  if (isGone) {
    return (
      <Screen header={header}>
        <StateMessage
          icon="eye-off"
          title="This post isn't available"
          detail="It was deleted or hidden, or you blocked its author."
        >
          <Button label="Go back" kind="secondary" onPress={leave} />
        </StateMessage>
      </Screen>
    );
  }

  return (
    <Screen
      scrolls={false}
      header={header}
      footer={
        <DraftComposer draft={draft} label="Add a comment" limit={COMMUNITY_TEXT_LIMITS.comment} />
      }
    >
      <DataView source={post}>
        {(shown) => (
          <PagedList
            source={comments}
            header={
              <Stack gap="md">
                <PostCard post={shown} onDeleted={leave} />
                <GroupLabel>Latest comments</GroupLabel>
              </Stack>
            }
            renderItem={(comment) => <CommentCard comment={comment} />}
            empty={<AppText tone="soft">No comments yet. Write the first one below.</AppText>}
          />
        )}
      </DataView>
    </Screen>
  );
}
