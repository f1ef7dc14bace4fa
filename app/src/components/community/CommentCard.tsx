import type { PostComment } from '@certspar/core';
import { StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import AppText from '../AppText';
import Card from '../Card';
import Byline from './Byline';

interface Props {
  comment: PostComment;
}

export default function CommentCard({ comment }: Props) {
  return (
    <Card role="article" style={styles.card}>
      <Byline kind="comment" writing={comment} />
      <AppText>{comment.text}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: theme.space.xs,
    paddingVertical: theme.space.md,
    backgroundColor: theme.colors.inset,
  },
});
