import Screen from '../components/Screen';
import TopBar from '../components/TopBar';

export default function HomeScreen() {
  return <Screen header={<TopBar title="Home" />}>{null}</Screen>;
}
