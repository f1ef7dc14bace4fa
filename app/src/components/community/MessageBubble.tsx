import type { Message } from '@certspar/core';
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import { useLearner } from '../../hooks/useLearner';
import { sentAt } from '../../utils/dateWording';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Stack from '../Stack';
import Tappable from '../Tappable';
import DeleteSheet from './DeleteSheet';
import PersonSheet from './PersonSheet';
import { senderName, shownText } from './wording';

interface Props {
  message: Message;
  isInDm: boolean;
  /** The message before it came from someone else. */
  startsRun: boolean;
}

function MessageBubble({ message, isInDm, startsRun }: Props) {
  const { id, sender, deleted } = message;
  const isOwn = useLearner().id === sender?.id;
  const name = isOwn ? 'You' : senderName(message);
  const time = sentAt(message.createdAt);

  const [isSheetOpen, setSheetOpen] = useState(false);
  const open = () => setSheetOpen(true);
  const close = () => setSheetOpen(false);
  const item = deleted ? undefined : ({ targetType: 'message', targetId: id } as const);

  return (
    <Stack align={isOwn ? 'flex-end' : 'flex-start'}>
      {startsRun && !isOwn && !isInDm && (
        <Tappable disabled={!sender} onPress={open} style={styles.sender}>
          <Avatar person={sender ?? { displayName: name, avatarUrl: null }} size={28} />
          <AppText variant="smallStrong" tone="soft" numberOfLines={1}>
            {name}
          </AppText>
        </Tappable>
      )}
      <Tappable
        aria-label={`${name}, ${time}: ${shownText(message)}`}
        disabled={deleted}
        onLongPress={open}
        accessibilityActions={item && [{ name: 'longpress', label: isOwn ? 'Delete' : 'Report' }]}
        onAccessibilityAction={open}
        style={[styles.bubble, isOwn && styles.own, deleted && styles.deleted]}
      >
        <AppText tone={deleted ? 'faint' : 'text'} selectable={false}>
          {shownText(message)}
        </AppText>
        <AppText variant="small" tone="faint" align="right" selectable={false}>
          {time}
        </AppText>
      </Tappable>
      {isSheetOpen && isOwn && item && <DeleteSheet item={item} onClose={close} />}
      {isSheetOpen && !isOwn && sender && (
        <PersonSheet person={sender} item={item} isInDm={isInDm} onClose={close} />
      )}
    </Stack>
  );
}

// Every key typed in the composer draws the screen again.
export default memo(MessageBubble);

const styles = StyleSheet.create({
  sender: { flexDirection: 'row', alignItems: 'center', gap: theme.space.sm, maxWidth: '85%' },
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: theme.space.md,
    paddingVertical: theme.space.sm,
    borderWidth: 1,
    borderColor: theme.colors.outline,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.card,
  },
  own: { borderColor: theme.washes.accent, backgroundColor: theme.washes.accent },
  deleted: { borderColor: theme.colors.outline, backgroundColor: theme.colors.page },
});
