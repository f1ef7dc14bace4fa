import Screen from '../components/Screen';
import TopBar from '../components/TopBar';

export default function CommunityScreen() {
  return <Screen header={<TopBar title="Community" />}>{null}</Screen>;
}
