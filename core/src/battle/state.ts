import { BATTLE, forBoth, type Pair, type Side } from './rules';
import type { EndReason } from './schemas';

export interface Answer {
  choiceIndex: number;
  /** Thinking time, after the credit for lag. */
  ms: number;
}

export interface Round {
  opensAt: number;
  answers: Pair<Answer | null>;
  /** The battle ended while it was open. */
  cutShort?: true;
}

/** One connection's claim on a seat. */
export interface SeatClaim {
  /** The server instance that holds the connection. */
  host: string;
  /** When the claim was made. A later one wins. */
  ticket: number;
}

export interface Seat extends SeatClaim {
  /** Where the player was until `ticket`. An outage there may come to light only later. */
  formerHost: string | null;
  away: { since: number; cause: 'connection' | 'host' } | null;
}

export interface BattleOutcome {
  /** Null for a draw or an abandoned battle. */
  winner: Side | null;
  reason: EndReason;
}

/** Times are in milliseconds on the servers' shared clock. */
export interface BattleState {
  version: number;
  /** Each question's correct choice. */
  keys: number[];
  closed: Round[];
  /** The open or coming question. After the last one, its `opensAt` is when the battle ends. */
  current: Round;
  seats: Pair<Seat>;
  /** An outage cost a player a question. */
  disrupted: boolean;
  outcome: BattleOutcome | null;
}

export const roundAt = (opensAt: number): Round => ({ opensAt, answers: [null, null] });

export function openingState(keys: number[], claims: Pair<SeatClaim>, now: number): BattleState {
  return {
    version: 1,
    keys,
    closed: [],
    current: roundAt(now + BATTLE.countdownMs),
    seats: forBoth((side) => {
      const { host, ticket } = claims[side];
      return { host, ticket, formerHost: null, away: null };
    }),
    disrupted: false,
    outcome: null,
  };
}

export const isPlayedOut = ({ closed, keys }: BattleState) => closed.length === keys.length;

export function isQuestionOpen(state: BattleState, now: number): boolean {
  return !state.outcome && !isPlayedOut(state) && now >= state.current.opensAt;
}

/** A question waits past its 15 s for an answer that was given in time and is still on its way. */
export const closingTime = ({ opensAt }: Round) =>
  opensAt + BATTLE.questionMs + BATTLE.mostLagCreditMs;
