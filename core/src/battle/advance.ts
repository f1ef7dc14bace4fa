import {
  forfeitTime,
  isExcused,
  lostQuestionToOutage,
  outcomeOfAbsence,
  withHostNews,
  type OutageLookup,
} from './presence';
import { BATTLE, otherSide, SIDES, withSide, type Side } from './rules';
import { outcomeOnMerit, thinkingMs } from './scoring';
import {
  closingTime,
  isPlayedOut,
  isQuestionOpen,
  roundAt,
  type BattleOutcome,
  type BattleState,
  type Seat,
} from './state';

/** `at` is when the event reached the server, which may be a little before it is applied. */
export type BattleEvent = { at: number } & (
  | { type: 'tick' }
  | { type: 'arrive'; side: Side; ticket: number; host: string }
  | { type: 'drop'; side: Side; ticket: number; since: number }
  | { type: 'leave'; side: Side }
  | {
      type: 'answer';
      side: Side;
      /** Null from a connection that holds no seat. */
      ticket: number | null;
      questionIndex: number;
      choiceIndex: number;
      roundTripMs: number;
    }
);

type EventOf<Type> = Extract<BattleEvent, { type: Type }>;

interface World {
  now: number;
  outageOf: OutageLookup;
}

interface Deadline {
  kind: 'question' | 'absence' | 'finish';
  at: number;
  /** Whose answer or return could still forestall it. */
  sides: Side[];
}

/** When a live battle moves on if nobody does anything. */
export function nextDeadline(state: BattleState): Deadline {
  const { current, seats } = state;
  if (isPlayedOut(state)) return { kind: 'finish', at: current.opensAt, sides: [] };
  const absent = SIDES.filter((side) => seats[side].away);
  // With both away, the later one may yet return and win.
  const forfeitAt = Math.max(...absent.map((side) => forfeitTime(seats[side])));
  if (absent.length > 0 && forfeitAt <= closingTime(current)) {
    return { kind: 'absence', at: forfeitAt, sides: absent };
  }
  const undecided = SIDES.filter((side) => !current.answers[side]);
  return { kind: 'question', at: closingTime(current), sides: undecided };
}

function closeQuestion(state: BattleState, now: number): BattleState {
  const closed = [...state.closed, state.current];
  return { ...state, closed, current: roundAt(now + BATTLE.revealMs) };
}

/** Answers to a question that was still open are kept. */
function endEarly(state: BattleState, outcome: BattleOutcome, now: number): BattleState {
  if (!isQuestionOpen(state, now)) return { ...state, outcome };
  return closeQuestion({ ...state, current: { ...state.current, cutShort: true }, outcome }, now);
}

function finish(state: BattleState, { outageOf }: World): BattleState {
  const lastClosedAt = state.current.opensAt - BATTLE.revealMs;
  const isDeserted = state.seats.some((seat) => forfeitTime(seat) <= lastClosedAt);
  const outcome = isDeserted ? outcomeOfAbsence(state, outageOf) : outcomeOnMerit(state);
  return { ...state, outcome };
}

function passDeadlines(state: BattleState, upTo: number, world: World): BattleState {
  if (state.outcome) return state;
  const { kind, at } = nextDeadline(state);
  if (at > upTo) return state;
  if (kind === 'finish') return finish(state, world);
  if (kind === 'question') return passDeadlines(closeQuestion(state, world.now), upTo, world);
  return endEarly(state, outcomeOfAbsence(state, world.outageOf), world.now);
}

function takeAnswer(state: BattleState, event: EventOf<'answer'>, now: number): BattleState {
  const { side, choiceIndex, at } = event;
  const { opensAt, answers } = state.current;
  const ms = thinkingMs(at - opensAt, event.roundTripMs);
  const counts =
    event.ticket === state.seats[side].ticket &&
    event.questionIndex === state.closed.length &&
    isQuestionOpen(state, at) &&
    ms <= BATTLE.questionMs &&
    !answers[side];
  if (!counts) return state;
  const current = { opensAt, answers: withSide(answers, side, { choiceIndex, ms }) };
  const answered = { ...state, current };
  return answers[otherSide(side)] ? closeQuestion(answered, now) : answered;
}

const withSeat = (state: BattleState, side: Side, seat: Seat): BattleState => ({
  ...state,
  seats: withSide(state.seats, side, seat),
});

function takeArrival(state: BattleState, event: EventOf<'arrive'>, world: World): BattleState {
  const { side, ticket, host } = event;
  const seat = state.seats[side];
  if (ticket <= seat.ticket) return state;
  const lastChance = isPlayedOut(state) ? state.current.opensAt - BATTLE.revealMs : event.at;
  if (forfeitTime(seat) <= lastChance && !isExcused(seat, world.outageOf)) {
    return endEarly(state, { winner: otherSide(side), reason: 'away' }, world.now);
  }
  return withSeat(state, side, { host, ticket, formerHost: seat.host, away: null });
}

function takeDrop(state: BattleState, { side, ticket, since }: EventOf<'drop'>): BattleState {
  const seat = state.seats[side];
  if (ticket !== seat.ticket || seat.away?.cause === 'connection') return state;
  return withSeat(state, side, { ...seat, away: { since, cause: 'connection' } });
}

function takeEvent(state: BattleState, event: BattleEvent, world: World): BattleState {
  if (state.outcome) return state;
  switch (event.type) {
    case 'tick':
      return state;
    case 'answer':
      return takeAnswer(state, event, world.now);
    case 'arrive':
      return takeArrival(state, event, world);
    case 'drop':
      return takeDrop(state, event);
    case 'leave':
      if (isPlayedOut(state)) return finish(state, world);
      return endEarly(state, { winner: otherSide(event.side), reason: 'left' }, world.now);
  }
}

/** All the rules of a battle. The very same state comes back when nothing has changed. */
export function advanceBattle(before: BattleState, event: BattleEvent, world: World): BattleState {
  if (before.outcome) return before;
  const { now, outageOf } = world;
  const met = passDeadlines(withHostNews(before, now, outageOf), event.at, world);
  const after = passDeadlines(takeEvent(met, event, world), event.at, world);
  if (after === before) return before;
  const disrupted = after.disrupted || lostQuestionToOutage(after, now, outageOf);
  return { ...after, disrupted, version: before.version + 1 };
}
