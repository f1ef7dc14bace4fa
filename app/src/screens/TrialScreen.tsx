import Screen from '../components/Screen';
import TopBar from '../components/TopBar';

export default function TrialScreen() {
  return <Screen header={<TopBar leave="back" title="Trial" />}>{null}</Screen>;
}
