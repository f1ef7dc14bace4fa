import Screen from '../components/Screen';
import TopBar from '../components/TopBar';

export default function PracticeScreen() {
  return <Screen header={<TopBar leave="back" title="Practice" />}>{null}</Screen>;
}
