import Screen from '../components/Screen';
import TopBar from '../components/TopBar';

export default function BattleLobbyScreen() {
  return <Screen header={<TopBar title="BattleLobby" />}>{null}</Screen>;
}
