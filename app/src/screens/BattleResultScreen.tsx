import Screen from '../components/Screen';
import TopBar from '../components/TopBar';

export default function BattleResultScreen() {
  return <Screen header={<TopBar leave="back" title="BattleResult" />}>{null}</Screen>;
}
