import { BATTLE, forBoth, otherSide, SIDES, type Side } from './rules';
import { closingTime, type BattleState, type BattleOutcome, type Seat } from './state';

/** A stretch in which a server instance gave no heartbeat. `until` is null while it lasts. */
export interface Outage {
  from: number;
  until: number | null;
}

/** An instance's present or latest outage. */
export type OutageLookup = (host: string) => Outage | undefined;

/** How long a player needs after an outage to reconnect and tap. */
const RECOVERY_MS = 3_000;

export const isHostDown = ({ host }: Seat, outageOf: OutageLookup) =>
  outageOf(host)?.until === null;

/** Whether a server, not the player, is to blame for a seat being empty at that moment. */
function wasCutOff(seat: Seat, moment: number, outageOf: OutageLookup): boolean {
  const covers = (outage: Outage | undefined, leftAt: number) => {
    if (!outage || outage.from > Math.min(moment, leftAt)) return false;
    return moment <= Math.min(outage.until ?? Infinity, leftAt) + RECOVERY_MS;
  };
  const { host, formerHost, ticket } = seat;
  return (
    covers(outageOf(host), Infinity) ||
    (formerHost !== null && covers(outageOf(formerHost), ticket))
  );
}

function checkedSeat(seat: Seat, now: number, outageOf: OutageLookup): Seat {
  if (isHostDown(seat, outageOf)) {
    return seat.away ? seat : { ...seat, away: { since: now, cause: 'host' } };
  }
  return seat.away?.cause === 'host' ? { ...seat, away: null } : seat;
}

/** Whether a player's instance has gone down or come back since the state was written. */
export function hasHostNews({ seats }: BattleState, outageOf: OutageLookup): boolean {
  return seats.some((seat) => checkedSeat(seat, 0, outageOf) !== seat);
}

export function withHostNews(state: BattleState, now: number, outageOf: OutageLookup): BattleState {
  if (!hasHostNews(state, outageOf)) return state;
  return { ...state, seats: forBoth((side) => checkedSeat(state.seats[side], now, outageOf)) };
}

export function lostQuestionToOutage(state: BattleState, now: number, outageOf: OutageLookup) {
  return state.closed.some((round) => {
    const closedAt = closingTime(round);
    const lostIt = (side: Side) =>
      !round.answers[side] && wasCutOff(state.seats[side], closedAt, outageOf);
    return closedAt <= now && SIDES.some(lostIt);
  });
}

export const forfeitTime = ({ away }: Seat) => (away ? away.since + BATTLE.forfeitMs : Infinity);

export function isExcused(seat: Seat, outageOf: OutageLookup): boolean {
  if (!seat.away) return false;
  const moments = [seat.away.since, forfeitTime(seat)];
  return moments.some((moment) => wasCutOff(seat, moment, outageOf));
}

export function outcomeOfAbsence({ seats }: BattleState, outageOf: OutageLookup): BattleOutcome {
  if (seats.some((seat) => isExcused(seat, outageOf))) return { winner: null, reason: 'outage' };
  if (seats.every(({ away }) => away)) return { winner: null, reason: 'deserted' };
  return { winner: otherSide(seats[0].away ? 0 : 1), reason: 'away' };
}
