import Screen from '../components/Screen';
import TopBar from '../components/TopBar';

export default function BattleRoomScreen() {
  return <Screen header={<TopBar leave="back" title="BattleRoom" />}>{null}</Screen>;
}
