import { dealDeck, dueCards, type CardMark, type GlossaryTerm } from '@certspar/core';
import { useState } from 'react';
import { studyToday } from '../../store/practice/studyClock';
import { markCard } from '../../store/study/cards';
import { useLearner } from '../useLearner';
import { useCards } from './useCards';
import { useGlossary } from './useGlossary';

/** One pass through the whole glossary, or through the cards that are due for review. */
export function useDeck(mode: CardMark['mode']) {
  const learner = useLearner();
  const glossary = useGlossary();
  const cards = useCards();
  const [deck, setDeck] = useState<GlossaryTerm[]>(() =>
    mode === 'review' ? dueCards(cards, studyToday()) : [],
  );
  const [verdicts, setVerdicts] = useState<boolean[]>([]);

  // Terms join at the back as they come, so a glossary that is still growing moves no card.
  const terms = (mode === 'deck' && glossary.data?.items) || [];
  const undealt = terms.filter(({ id }) => !deck.some((dealt) => dealt.id === id));
  if (undealt.length > 0) setDeck([...deck, ...dealDeck(undealt, cards, Math.random)]);

  const card = deck[verdicts.length];
  return {
    glossary,
    card,
    size: deck.length,
    verdicts,
    mark(known: boolean) {
      if (!card) return;
      markCard(learner, card, { known, mode });
      setVerdicts([...verdicts, known]);
    },
  };
}
