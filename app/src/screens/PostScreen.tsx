import Screen from '../components/Screen';
import TopBar from '../components/TopBar';

export default function PostScreen() {
  return <Screen header={<TopBar leave="back" title="Post" />}>{null}</Screen>;
}
