import {
  BATTLE,
  otherSide,
  type BattleKind,
  type BattleResult,
  type BattleSummary,
  type ScoredAnswer,
  type Side,
} from '@certspar/core';

export const BATTLE_FORMAT = `${BATTLE.questions} questions, ${BATTLE.questionMs / 1_000} seconds each.`;

export const KIND_NAMES: Record<BattleKind, string> = {
  quick: 'Quick battle',
  ranked: 'Ranked battle',
  friendly: 'Friendly battle',
};

const STANDINGS = {
  won: { title: 'You win', word: 'Won', icon: 'trophy', hue: 'caution' },
  lost: { title: 'You lost', word: 'Lost', icon: 'flag', hue: 'opponent' },
  drawn: { title: 'A draw', word: 'Drew', icon: 'swap-horizontal', hue: 'accent' },
  abandoned: { title: 'No result', word: 'No result', icon: 'cloud-offline', hue: 'accent' },
} as const;

/** How a battle went for the learner. */
export function standingIn({ state, winner, side }: BattleSummary) {
  if (state === 'abandoned') return STANDINGS.abandoned;
  if (winner === null) return STANDINGS.drawn;
  return winner === side ? STANDINGS.won : STANDINGS.lost;
}

const COUNTS = ['None', 'One', 'Two', 'Three', 'Four', 'Five'];

export function whyItEnded({ reason, winner, side, players, rounds }: BattleResult): string {
  if (reason === 'outage') return 'Our server dropped out, so nobody loses this one.';
  if (reason === 'deserted') return 'You both lost the connection.';
  if (winner === null) return 'Level on points, correct answers and time.';

  const loser = otherSide(winner);
  const nameOf = (who: Side) => (who === side ? 'You' : players[who].displayName);
  const whoWas = (who: Side) => `${nameOf(who)} ${who === side ? 'were' : 'was'}`;
  if (reason === 'left') return `${nameOf(loser)} left the battle.`;
  if (reason === 'away')
    return `${whoWas(loser)} away for over ${BATTLE.forfeitMs / 1_000} seconds.`;
  if (reason === 'time') return `Level on points. ${whoWas(winner)} faster overall.`;

  const correctOf = (who: Side) => rounds.filter(({ answers }) => answers[who]?.correct).length;
  const [best, other] = [correctOf(winner), correctOf(loser)];
  const tally = `${nameOf(winner)} got ${best} correct to ${other}`;
  if (reason === 'correct') return `Level on points. ${tally}.`;
  if (best === other) return `${COUNTS[best]} correct each. ${whoWas(winner)} faster.`;
  return best > other ? `${tally}.` : `${tally}, and won on speed.`;
}

export function whyUnrated({ kind, disrupted, state }: BattleSummary): string {
  if (kind !== 'ranked') return `${KIND_NAMES[kind]}s are unrated`;
  if (disrupted) return 'Unrated: our outage cost a question';
  return state === 'abandoned' ? 'Unrated: it was not finished' : 'Unrated: the account is gone';
}

export const signed = (change: number) => (change < 0 ? `−${-change}` : `+${change}`);

/** How one question went for a player. */
export function roundVerdict(answer: ScoredAnswer | null) {
  if (!answer) return { label: 'No answer', icon: 'remove-circle', hue: 'caution' } as const;
  if (!answer.correct) return { label: 'Wrong', icon: 'close-circle', hue: 'wrong' } as const;
  return { label: `Right +${answer.points}`, icon: 'checkmark-circle', hue: 'right' } as const;
}
