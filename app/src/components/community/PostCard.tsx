import type { Post } from '@certspar/core';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { useLike } from '../../hooks/community/useLike';
import { serverUrl } from '../../utils/serverUrl';
import { counted } from '../../utils/wording';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import Notice from '../Notice';
import Row from '../Row';
import Tappable from '../Tappable';
import Byline from './Byline';
import PostPhoto from './PostPhoto';

interface Props {
  post: Post;
  /** Left out where the comments are already showing. */
  onOpenComments?(): void;
  onDeleted?(): void;
}

export default function PostCard({ post, onOpenComments, onDeleted }: Props) {
  const { liked, likes, toggle } = useLike(post);
  const likeTone = liked ? 'accent' : 'soft';
  const comments = (
    <>
      <Icon name="chatbubble-outline" />
      <AppText variant="smallStrong" tone="soft">
        {onOpenComments && post.comments === 0 ? 'Comment' : counted(post.comments, 'comment')}
      </AppText>
    </>
  );

  return (
    <Card role="article" style={styles.card}>
      <Byline kind="post" writing={post} onDeleted={onDeleted} />
      {post.hidden && (
        <Notice
          hue="caution"
          icon="eye-off"
          message="Hidden from others while we review reports."
        />
      )}
      <AppText>{post.text}</AppText>
      {post.imageUrl !== null && post.imageAspect !== null && (
        <PostPhoto
          uri={serverUrl(post.imageUrl)}
          aspect={post.imageAspect}
          label={`Photo from ${post.author.displayName}`}
        />
      )}
      <Row gap="xl" style={styles.actions}>
        <Tappable
          aria-label={`${liked ? 'Unlike' : 'Like'}, ${counted(likes, 'like')}`}
          onPress={toggle}
          style={styles.action}
        >
          <Icon name={liked ? 'heart' : 'heart-outline'} tone={likeTone} />
          <AppText variant="smallStrong" tone={likeTone}>
            {likes === 0 ? 'Like' : counted(likes, 'like')}
          </AppText>
        </Tappable>
        {onOpenComments ? (
          <Tappable onPress={() => onOpenComments()} style={styles.action}>
            {comments}
          </Tappable>
        ) : (
          <View style={styles.action}>{comments}</View>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: theme.space.sm, paddingBottom: theme.space.xs },
  actions: { marginTop: -theme.space.xs },
  action: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: theme.space.sm },
});
