import { useNavigation } from '@react-navigation/native';
import { useInbox } from '../../hooks/community/useInbox';
import Notice from '../Notice';
import PagedList from '../PagedList';
import StateMessage from '../StateMessage';
import ConversationRow from './ConversationRow';

const HOW_TO_START = 'To message someone, tap their name on a post or in the group chat.';

export default function Inbox() {
  const navigation = useNavigation();
  const inbox = useInbox();
  const hasOnlyGroup = inbox.data?.length === 1;
  return (
    <PagedList
      source={inbox}
      header={hasOnlyGroup ? <Notice message={HOW_TO_START} /> : undefined}
      renderItem={(conversation) => (
        <ConversationRow
          conversation={conversation}
          onPress={() => navigation.navigate('Conversation', { conversationId: conversation.id })}
        />
      )}
      empty={<StateMessage icon="chatbubbles" title="No messages yet" detail={HOW_TO_START} />}
    />
  );
}
