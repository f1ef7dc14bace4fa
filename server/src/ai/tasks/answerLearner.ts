import { isStorableText, type AiExchange, type Question } from '@certspar/core';
import type { LanguageModel, ModelTurn } from '../model';
import { TUTOR_PROMPT } from '../studyPrompts';

export interface AskedQuestion extends Pick<
  Question,
  'sectionName' | 'stem' | 'choices' | 'correctIndex' | 'explanation'
> {
  certName: string;
  /** Null when a battle's question timed out. */
  choiceIndex: number | null;
}

export interface Inquiry {
  question: AskedQuestion;
  earlier: AiExchange[];
  text: string;
}

const EXCHANGES_RECALLED = 4;
/**
 * An answer is ended here and counts as whole. It is given more tokens than this, because running
 * out of them is a failure, and asking for a long answer would then be a way to get it for nothing.
 */
const MOST_CHARACTERS = 2_500;
const MOST_TOKENS = 3_000;

/** The letters are those on the learner's screen. */
const letterAt = (index: number) => String.fromCharCode(65 + index);

function turnsOf({ question, earlier, text }: Inquiry): ModelTurn[] {
  const { choices, correctIndex, choiceIndex, ...wording } = question;
  const described = {
    ...wording,
    choices: Object.fromEntries(choices.map((choice, index) => [letterAt(index), choice])),
    key: letterAt(correctIndex),
    learnerChoice: choiceIndex === null ? null : letterAt(choiceIndex),
  };
  // The question rides with the first message, as many chat templates refuse two in a row.
  const asking = (learnerAsks: string, position: number): ModelTurn => ({
    role: 'user',
    content: JSON.stringify({ ...(position === 0 && { question: described }), learnerAsks }),
  });
  const recalled = earlier.slice(-EXCHANGES_RECALLED);
  return [
    { role: 'system', content: TUTOR_PROMPT },
    ...recalled.flatMap((exchange, position): ModelTurn[] => [
      asking(exchange.text, position),
      { role: 'assistant', content: exchange.answer },
    ]),
    asking(text, recalled.length),
  ];
}

/** Yields the answer as it is written. Throws, perhaps after some words, unless it is whole. */
export async function* answerLearner(model: LanguageModel, inquiry: Inquiry, signal: AbortSignal) {
  const request = { messages: turnsOf(inquiry), maxTokens: MOST_TOKENS, signal };
  let room = MOST_CHARACTERS;
  for await (const words of model.stream(request)) {
    const characters = [...words].filter(isStorableText);
    const isOver = characters.length > room;
    yield characters.slice(0, room).join('') + (isOver ? '…' : '');
    if (isOver) return;
    room -= characters.length;
  }
}
