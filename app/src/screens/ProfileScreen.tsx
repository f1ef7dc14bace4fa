import Screen from '../components/Screen';
import TopBar from '../components/TopBar';

export default function ProfileScreen() {
  return <Screen header={<TopBar title="Profile" />}>{null}</Screen>;
}
