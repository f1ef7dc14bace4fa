import Screen from '../components/Screen';
import TopBar from '../components/TopBar';

export default function NewPostScreen() {
  return <Screen header={<TopBar leave="back" title="NewPost" />}>{null}</Screen>;
}
