import { useNavigation } from '@react-navigation/native';
import { useTimeline } from '../../hooks/community/useTimeline';
import Button from '../Button';
import PagedList from '../PagedList';
import StateMessage from '../StateMessage';
import PostCard from './PostCard';

export default function Timeline() {
  const navigation = useNavigation();
  return (
    <PagedList
      source={useTimeline()}
      gap="md"
      renderItem={(post) => (
        <PostCard
          post={post}
          onOpenComments={() => navigation.navigate('Post', { postId: post.id })}
        />
      )}
      empty={
        <StateMessage
          icon="people"
          title="No posts yet"
          detail="Share a tip, ask a question or tell others how your studying is going."
        >
          <Button label="Write the first post" onPress={() => navigation.navigate('NewPost')} />
        </StateMessage>
      }
    />
  );
}
