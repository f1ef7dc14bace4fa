import Screen from '../components/Screen';
import TopBar from '../components/TopBar';

export default function AskAiScreen() {
  return <Screen header={<TopBar leave="back" title="AskAi" />}>{null}</Screen>;
}
