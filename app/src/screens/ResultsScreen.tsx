import Screen from '../components/Screen';
import TopBar from '../components/TopBar';

export default function ResultsScreen() {
  return <Screen header={<TopBar leave="back" title="Results" />}>{null}</Screen>;
}
