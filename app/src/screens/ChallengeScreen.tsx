import Screen from '../components/Screen';
import TopBar from '../components/TopBar';

export default function ChallengeScreen() {
  return <Screen header={<TopBar leave="back" title="Challenge" />}>{null}</Screen>;
}
