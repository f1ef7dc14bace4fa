import Screen from '../components/Screen';
import TopBar from '../components/TopBar';

export default function BlockedUsersScreen() {
  return <Screen header={<TopBar leave="back" title="BlockedUsers" />}>{null}</Screen>;
}
