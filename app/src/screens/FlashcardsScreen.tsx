import Screen from '../components/Screen';
import TopBar from '../components/TopBar';

export default function FlashcardsScreen() {
  return <Screen header={<TopBar leave="back" title="Flashcards" />}>{null}</Screen>;
}
