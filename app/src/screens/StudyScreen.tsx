import Screen from '../components/Screen';
import TopBar from '../components/TopBar';

export default function StudyScreen() {
  return <Screen header={<TopBar title="Study" />}>{null}</Screen>;
}
