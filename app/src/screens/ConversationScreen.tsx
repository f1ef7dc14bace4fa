import Screen from '../components/Screen';
import TopBar from '../components/TopBar';

export default function ConversationScreen() {
  return <Screen header={<TopBar leave="back" title="Conversation" />}>{null}</Screen>;
}
