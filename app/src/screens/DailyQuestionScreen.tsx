import Screen from '../components/Screen';
import TopBar from '../components/TopBar';

export default function DailyQuestionScreen() {
  return <Screen header={<TopBar leave="back" title="DailyQuestion" />}>{null}</Screen>;
}
