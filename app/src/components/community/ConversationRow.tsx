import type { Conversation } from '@certspar/core';
import { useLearner } from '../../hooks/useLearner';
import { sentAt } from '../../utils/dateWording';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Card from '../Card';
import IconTile from '../IconTile';
import Pill from '../Pill';
import Row from '../Row';
import Stack from '../Stack';
import { senderName, shownText, unreadLabel } from './wording';

interface Props {
  conversation: Conversation;
  onPress(): void;
}

function previewOf({ type, lastMessage }: Conversation, learnerId: string): string {
  if (!lastMessage) return 'Group chat · No messages yet';
  const text = shownText(lastMessage).replace(/\s+/g, ' ');
  if (lastMessage.senderId === learnerId) return `You: ${text}`;
  return type === 'group' ? `${senderName(lastMessage)}: ${text}` : text;
}

export default function ConversationRow({ conversation, onPress }: Props) {
  const { type, title, peer, unread, lastMessage } = conversation;
  const preview = previewOf(conversation, useLearner().id);
  const heading = unread > 0 ? `${title}, ${unreadLabel(unread)} unread` : title;

  return (
    <Card aria-label={`${heading}. ${preview}`} onPress={onPress}>
      <Row gap="md">
        {type === 'group' ? (
          <IconTile icon="people" />
        ) : (
          <Avatar person={peer ?? { displayName: title, avatarUrl: null }} />
        )}
        <Stack grow>
          <AppText variant="heading" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="small" tone={unread > 0 ? 'text' : 'soft'} numberOfLines={1}>
            {preview}
          </AppText>
          {lastMessage && (
            <AppText variant="small" tone="faint">
              {sentAt(lastMessage.createdAt)}
            </AppText>
          )}
        </Stack>
        {unread > 0 && <Pill label={unreadLabel(unread)} hue="accent" />}
      </Row>
    </Card>
  );
}
