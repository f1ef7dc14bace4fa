import fc from 'fast-check';
import { expect, it } from 'vitest';
import { advanceBattle, nextDeadline } from './advance';
import { otherSide, SIDES, withSide } from './rules';
import { totalsOf } from './scoring';
import { openingState } from './state';
import { progressFor, standingAnswer } from './views';

const KEYS = [0, 1, 2, 3, 0];

const stepsArbitrary = fc.array(
  fc.record({
    type: fc.oneof(
      { weight: 40, arbitrary: fc.constant('answer') },
      { weight: 25, arbitrary: fc.constantFrom('arrive', 'arrive', 'drop', 'tick') },
      { weight: 1, arbitrary: fc.constantFrom('leave', 'crash') },
    ),
    side: fc.constantFrom(0, 1),
    waitMs: fc.nat(5_000),
    questionOffset: fc.constantFrom(0, 0, 0, -1, 1),
    choiceIndex: fc.nat(3),
    roundTripMs: fc.nat(3_000),
  }),
  { maxLength: 80, size: 'max' },
);

/** Plays the steps, then lets the clocks run out. Returns each state with its time. */
function history(steps) {
  const outages = {};
  const claims = SIDES.map((side) => ({ host: `first ${side}`, ticket: 0 }));
  const moments = [{ state: openingState(KEYS, claims, 0), now: 0 }];
  function apply(event) {
    const world = { now: event.at, outageOf: (host) => outages[host] };
    moments.push({ state: advanceBattle(moments.at(-1).state, event, world), now: event.at });
  }
  for (const { type, waitMs, questionOffset, ...step } of steps) {
    const { state, now } = moments.at(-1);
    const [at, seat] = [now + waitMs, state.seats[step.side]];
    if (type === 'crash') outages[seat.host] ??= { from: at, until: null };
    apply({
      ...step,
      at,
      type: type === 'crash' ? 'tick' : type,
      ticket: type === 'arrive' ? at : seat.ticket,
      host: `${step.side} ${at}`,
      since: at,
      questionIndex: state.closed.length + questionOffset,
    });
  }
  for (let ticks = 0; ticks <= KEYS.length && !moments.at(-1).state.outcome; ticks++) {
    apply({ type: 'tick', at: nextDeadline(moments.at(-1).state).at });
  }
  return moments;
}

const forAnyOrder = (check) => fc.assert(fc.property(stepsArbitrary, check), { seed: 5 });
const answersOf = (state) =>
  SIDES.flatMap((side) => KEYS.map((_, index) => standingAnswer(state, side, index)));

it('ends by itself, once, and never changes an answer that it took', () => {
  forAnyOrder((steps) => {
    const states = history(steps).map(({ state }) => state);
    expect(states.at(-1).outcome).not.toBeNull();
    states.slice(1).forEach((after, index) => {
      const before = states[index];
      expect(after.version).toBe(before.version + (after === before || before.outcome ? 0 : 1));
      const kept = answersOf(after).map((answer, at) => answersOf(before)[at] && answer);
      expect(kept).toEqual(answersOf(before));
    });
  });
});

it('treats both sides alike', () => {
  forAnyOrder((steps) => {
    const { state } = history(steps).at(-1);
    const mirrored = history(steps.map((step) => ({ ...step, side: otherSide(step.side) }))).at(-1);
    const { winner, reason } = state.outcome;
    expect(mirrored.state.outcome).toEqual({ winner: winner === null ? null : 1 - winner, reason });
    expect(totalsOf(mirrored.state, 0)).toEqual(totalsOf(state, 1));
  });
});

it('shows a player nothing that depends on an open key or the open choice of the other', () => {
  forAnyOrder((steps) => {
    for (const { state, now } of history(steps)) {
      const { keys, closed, current } = state;
      const other = current.answers[1];
      const changed = other && { ms: 0, choiceIndex: (other.choiceIndex + 2) % 4 };
      const twin = {
        ...state,
        keys: keys.map((key, index) => (index < closed.length ? key : (key + 1) % 4)),
        current: { ...current, answers: withSide(current.answers, 1, changed) },
      };
      expect(progressFor('id', twin, 0, now)).toEqual(progressFor('id', state, 0, now));
    }
  });
});

it('makes nobody forfeit whose only absences are outages', () => {
  forAnyOrder((steps) => {
    const blameless = steps.map((step) =>
      ['drop', 'leave'].includes(step.type) ? { ...step, type: 'crash' } : step,
    );
    expect(['away', 'deserted']).not.toContain(history(blameless).at(-1).state.outcome.reason);
  });
});
