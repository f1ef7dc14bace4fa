import Screen from '../components/Screen';
import TopBar from '../components/TopBar';

export default function ReviewScreen() {
  return <Screen header={<TopBar leave="back" title="Review" />}>{null}</Screen>;
}
