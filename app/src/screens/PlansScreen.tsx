import Screen from '../components/Screen';
import TopBar from '../components/TopBar';

export default function PlansScreen() {
  return <Screen header={<TopBar leave="back" title="Plans" />}>{null}</Screen>;
}
