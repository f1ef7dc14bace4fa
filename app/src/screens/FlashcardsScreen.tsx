import Button from '../components/Button';
import Meter from '../components/Meter';
import Pill from '../components/Pill';
import Screen from '../components/Screen';
import CardButtons from '../components/study/CardButtons';
import DeckSummary from '../components/study/DeckSummary';
import GlossaryView from '../components/study/GlossaryView';
import TermCard from '../components/study/TermCard';
import TopBar from '../components/TopBar';
import { useDeck } from '../hooks/study/useDeck';
import { useLearner } from '../hooks/useLearner';
import { useLeave } from '../hooks/useLeave';
import type { ScreenProps } from '../navigation/types';

export default function FlashcardsScreen({ route }: ScreenProps<'Flashcards'>) {
  const isReview = route.params?.deck === 'review';
  const { targetCertName } = useLearner();
  const { glossary, card, size, verdicts, mark } = useDeck(isReview ? 'review' : 'deck');
  const leave = useLeave();
  const header = (
    <TopBar
      compact
      leave="close"
      eyebrow={isReview ? 'Review' : targetCertName}
      title="Flashcards"
      trailing={card && <Pill label={`${verdicts.length + 1} / ${size}`} />}
    />
  );

  if (card) {
    return (
      <Screen header={header} footer={<CardButtons key={card.id} onMark={mark} />}>
        <Meter share={verdicts.length / size} label="Cards sorted" />
        <TermCard key={card.id} card={card} onMark={mark} />
      </Screen>
    );
  }
  const isDone = isReview || size > 0;
  return (
    <Screen header={header} footer={isDone && <Button label="Done" onPress={leave} />}>
      {isDone ? <DeckSummary verdicts={verdicts} /> : <GlossaryView source={glossary} />}
    </Screen>
  );
}
