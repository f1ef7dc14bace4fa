import Screen from '../components/Screen';
import TopBar from '../components/TopBar';

export default function HistoryScreen() {
  return <Screen header={<TopBar leave="back" title="History" />}>{null}</Screen>;
}
