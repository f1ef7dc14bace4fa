import Screen from '../components/Screen';
import TopBar from '../components/TopBar';

export default function RankingsScreen() {
  return <Screen header={<TopBar leave="back" title="Rankings" />}>{null}</Screen>;
}
