import Screen from '../components/Screen';
import TopBar from '../components/TopBar';

export default function QuestionDetailScreen() {
  return <Screen header={<TopBar leave="back" title="QuestionDetail" />}>{null}</Screen>;
}
