import type { Post, PostComment } from '@certspar/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { useLearner } from '../../hooks/useLearner';
import { sentAt } from '../../utils/dateWording';
import AppText from '../AppText';
import Avatar from '../Avatar';
import IconButton from '../IconButton';
import Row from '../Row';
import Stack from '../Stack';
import Tappable from '../Tappable';
import DeleteSheet from './DeleteSheet';
import PersonSheet from './PersonSheet';

interface Props {
  kind: 'post' | 'comment';
  writing: Post | PostComment;
  onDeleted?(): void;
}

/** Who wrote it and when, with what the learner can do about it. */
export default function Byline({ kind, writing, onDeleted }: Props) {
  const { id, author, createdAt } = writing;
  const isOwn = useLearner().id === author.id;
  const [isSheetOpen, setSheetOpen] = useState(false);
  const open = () => setSheetOpen(true);
  const sheet = { item: { targetType: kind, targetId: id }, onClose: () => setSheetOpen(false) };

  const signature = (
    <>
      <Avatar person={author} size={kind === 'post' ? 40 : 32} hue={isOwn ? 'accent' : undefined} />
      <Stack grow>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {author.displayName}
        </AppText>
        <AppText variant="small" tone="faint">
          {sentAt(createdAt)}
        </AppText>
      </Stack>
    </>
  );

  return isOwn ? (
    <Row style={styles.line}>
      <View style={styles.signature}>{signature}</View>
      <IconButton kind="bare" icon="trash-outline" label={`Delete ${kind}`} onPress={open} />
      {isSheetOpen && <DeleteSheet {...sheet} onDeleted={onDeleted} />}
    </Row>
  ) : (
    <Row style={styles.line}>
      <Tappable onPress={open} style={styles.signature}>
        {signature}
      </Tappable>
      <IconButton kind="bare" icon="ellipsis-horizontal" label="More options" onPress={open} />
      {isSheetOpen && <PersonSheet {...sheet} person={author} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The bare button's own padding would push its icon in from the card's edge.
  line: { marginTop: -theme.space.xs, marginRight: -theme.space.sm },
  signature: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: theme.space.md },
});
