import { forfeitTime } from './presence';
import { BATTLE, forBoth, type Side } from './rules';
import type { BattleProgress, Reveal } from './schemas';
import { scoreAnswer, totalsOf } from './scoring';
import { isPlayedOut, isQuestionOpen, type Answer, type BattleState } from './state';

/** The answer that stands for a question, open or closed. */
export function standingAnswer(state: BattleState, side: Side, index: number): Answer | null {
  const round = index === state.closed.length ? state.current : state.closed[index];
  return round?.answers[side] ?? null;
}

/** How many questions a player answered or let run out. One that was cut short is no miss. */
export function roundsPlayedBy({ closed }: BattleState, side: Side): number {
  return closed.filter(({ answers, cutShort }) => answers[side] ?? !cutShort).length;
}

/**
 * What a player's questions add to their study record. A timeout is a miss, except in a battle where
 * an outage may be to blame.
 */
export function attemptsOf(state: BattleState, side: Side) {
  const played = state.closed.slice(0, roundsPlayedBy(state, side));
  return played.flatMap(({ answers }, questionIndex) => {
    if (!answers[side] && state.disrupted) return [];
    const { choiceIndex, ms } = answers[side] ?? { choiceIndex: null, ms: BATTLE.questionMs };
    return { questionIndex, choiceIndex, correct: choiceIndex === state.keys[questionIndex], ms };
  });
}

/** Null unless that question has closed. */
export function revealOf({ closed, keys }: BattleState, index: number): Reveal | null {
  const [round, correctIndex] = [closed[index], keys[index]];
  if (!round || correctIndex === undefined) return null;
  const { answers } = round;
  return {
    correctIndex,
    answers: forBoth((side) => answers[side] && scoreAnswer(answers[side], correctIndex)),
  };
}

/** Time left to answer the open question, or else until the next one opens. */
export function remainingMsOf(state: BattleState, now: number): number {
  const length = isQuestionOpen(state, now) ? BATTLE.questionMs : 0;
  return Math.max(0, state.current.opensAt + length - now);
}

/** All that one player may know of a live battle. */
export function progressFor(
  battleId: string,
  state: BattleState,
  side: Side,
  now: number,
): BattleProgress {
  const { closed, current, seats, version } = state;
  const isOpen = isQuestionOpen(state, now);
  const reveal = isOpen ? null : revealOf(state, closed.length - 1);
  const answers = reveal?.answers ?? current.answers;
  return {
    battleId,
    version,
    phase: isOpen ? 'question' : reveal ? 'reveal' : 'countdown',
    questionIndex: closed.length - (reveal ? 1 : 0),
    remainingMs: remainingMsOf(state, now),
    scores: forBoth((each) => totalsOf(state, each).score),
    answered: forBoth((each) => answers[each] !== null),
    ownChoice: answers[side]?.choiceIndex ?? null,
    forfeitInMs: forBoth((each) =>
      seats[each].away && !isPlayedOut(state) ? Math.max(0, forfeitTime(seats[each]) - now) : null,
    ),
    reveal,
  };
}
