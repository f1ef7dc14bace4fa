import { describe, expect, it } from 'vitest';
import { advanceBattle, nextDeadline } from './advance';
import { pointsWith, totalsOf } from './scoring';
import { openingState } from './state';
import { attemptsOf, progressFor, standingAnswer } from './views';

const [A, B] = [0, 1];
const [RIGHT, WRONG] = [2, 3];

/** A battle whose first question opens at time 0, with A on the host `a` and B on `b`. */
function newBattle() {
  const claims = ['a', 'b'].map((host) => ({ host, ticket: -5_000 }));
  const battle = {
    state: openingState(Array(5).fill(RIGHT), claims, -3_000),
    outages: {},
    send(at, event, now = at) {
      const ticket = battle.state.seats[event.side]?.ticket;
      const world = { now, outageOf: (host) => battle.outages[host] };
      battle.state = advanceBattle(battle.state, { at, ticket, ...event }, world);
    },
    runUntil(moment) {
      while (!battle.state.outcome && nextDeadline(battle.state).at <= moment) {
        battle.send(nextDeadline(battle.state).at, { type: 'tick' });
      }
    },
    answer(side, afterMs, more = {}) {
      const { current, closed } = battle.state;
      const event = { questionIndex: closed.length, choiceIndex: RIGHT, roundTripMs: 0, ...more };
      battle.send(current.opensAt + afterMs, { type: 'answer', side, ...event }, more.now);
    },
    drop(side, at) {
      battle.runUntil(at);
      battle.send(at, { type: 'drop', side, since: at });
    },
    arrive(side, at, host = 'c') {
      battle.runUntil(at);
      battle.send(at, { type: 'arrive', side, ticket: at, host });
    },
    /** Each round gives both players' thinking times. A negative one is a wrong answer. */
    play(...rounds) {
      for (const times of rounds) {
        times.forEach((ms, side) =>
          battle.answer(side, Math.abs(ms), { choiceIndex: ms < 0 ? WRONG : RIGHT }),
        );
      }
      return battle;
    },
    outcome() {
      battle.runUntil(Infinity);
      return battle.state.outcome;
    },
    score: (side) => totalsOf(battle.state, side).score,
  };
  return battle;
}

const times = (count, round) => Array(count).fill(round);

describe('scoring', () => {
  it.each([
    [15_000, 150],
    [9_450, 132],
    [9_449, 131],
    [0, 100],
  ])('gives a right answer with %i ms left %i points', (remainingMs, points) => {
    expect(pointsWith(remainingMs)).toBe(points);
  });

  it.each([
    ['score', A, times(5, [3_000, 4_000])],
    ['correct', B, [...times(2, [0, 15_000]), [-1, 15_000], ...times(2, [-1, -1])]],
    ['time', B, times(5, [3_010, 3_000])],
    ['draw', null, times(5, [3_000, 3_000])],
  ])('decides by %s', (reason, winner, rounds) => {
    const battle = newBattle().play(...rounds);
    expect(battle.outcome()).toEqual({ winner, reason });
  });

  it.each([
    [400, 140],
    [2_000, 135],
  ])('credits a round trip of %i ms up to the cap', (roundTripMs, points) => {
    const battle = newBattle();
    battle.answer(A, 3_000);
    battle.answer(B, 3_000 + roundTripMs, { roundTripMs });
    expect([battle.score(A), battle.score(B)]).toEqual([140, points]);
  });
});

describe('answers', () => {
  it('keeps the first of several, and the score across two returns', () => {
    const battle = newBattle().play([3_000, -3_000]);
    for (const choiceIndex of [RIGHT, RIGHT, RIGHT, WRONG])
      battle.answer(A, 6_000, { choiceIndex });
    battle.answer(B, 6_000);
    const { opensAt } = battle.state.current;
    for (const at of [opensAt + 1_000, opensAt + 5_000]) {
      battle.drop(A, at);
      battle.arrive(A, at + 3_000);
    }
    expect(progressFor('id', battle.state, A, opensAt + 8_000)).toMatchObject({
      phase: 'question',
      questionIndex: 2,
      remainingMs: 7_000,
      scores: [270, 130],
    });
  });

  it('never lands a late answer on the next question', () => {
    const battle = newBattle();
    battle.runUntil(16_000);
    battle.answer(B, 4_000, { questionIndex: 0 });
    expect(battle.state.current.answers).toEqual([null, null]);
    battle.play([-1, 6_000]);
    expect(battle.score(B)).toBe(130);
  });

  it('takes an answer after 15 s only as far as lag explains it, and none early', () => {
    const battle = newBattle();
    battle.answer(A, -1);
    battle.answer(A, 15_300);
    battle.answer(B, 15_300, { roundTripMs: 400 });
    expect(battle.state.current.answers).toEqual([null, { choiceIndex: RIGHT, ms: 14_900 }]);
  });

  it('times an answer by its arrival, however late it is stored', () => {
    const battle = newBattle();
    battle.answer(A, 14_000, { now: 17_000 });
    expect(standingAnswer(battle.state, A, 0)).toEqual({ choiceIndex: RIGHT, ms: 14_000 });
  });

  it('heeds only the connection that claimed the seat last', () => {
    const battle = newBattle();
    battle.arrive(A, 1_000);
    const taken = battle.state;
    battle.answer(A, 2_000, { ticket: -5_000 });
    battle.send(2_000, { type: 'drop', side: A, ticket: -5_000, since: 2_000 });
    battle.send(2_000, { type: 'arrive', side: A, ticket: 500, host: 'a' });
    expect(battle.state).toBe(taken);
  });
});

describe('absence', () => {
  it.each([
    [19_000, null],
    [23_000, { winner: A, reason: 'away' }],
  ])('of %i ms, while the question clock runs on', (awayMs, outcome) => {
    const battle = newBattle();
    battle.drop(B, 1_000);
    expect(progressFor('id', battle.state, A, 2_000).forfeitInMs).toEqual([null, 19_000]);
    battle.arrive(B, 1_000 + awayMs);
    expect(battle.state.outcome).toEqual(outcome);
    expect(battle.state.closed[0].answers).toEqual([null, null]);
  });

  it('on purpose forfeits at once, keeping the answers given', () => {
    const battle = newBattle();
    battle.answer(A, 3_000);
    battle.send(4_000, { type: 'leave', side: A });
    expect(battle.state.outcome).toEqual({ winner: B, reason: 'left' });
    expect(battle.score(A)).toBe(140);
  });

  it('costs nothing after the last question', () => {
    const battle = newBattle().play(...times(5, [1_000, 2_000]));
    battle.send(battle.state.current.opensAt - 1, { type: 'leave', side: A });
    expect(battle.state.outcome).toEqual({ winner: A, reason: 'score' });
  });

  it.each([
    ['neither returns', undefined, { winner: null, reason: 'deserted' }],
    ['the later one returns in time', B, { winner: B, reason: 'away' }],
    ['the earlier one returns too late', A, { winner: B, reason: 'away' }],
  ])('of both, when %s', (_, side, outcome) => {
    const battle = newBattle();
    battle.drop(A, 0);
    battle.drop(B, 10_000);
    if (side !== undefined) battle.arrive(side, 23_000);
    expect(battle.outcome()).toEqual(outcome);
  });

  it('of both abandons a battle whose questions run out first', () => {
    const battle = newBattle().play(...times(3, [1_000, 2_000]));
    const { opensAt } = battle.state.current;
    battle.drop(A, opensAt);
    battle.drop(B, opensAt + 19_000);
    expect(battle.outcome()).toEqual({ winner: null, reason: 'deserted' });
  });
});

describe('an outage', () => {
  it('abandons the battle of a player who never gets back', () => {
    const battle = newBattle();
    battle.outages.b = { from: 1_000, until: null };
    battle.send(4_000, { type: 'tick' });
    expect(battle.outcome()).toEqual({ winner: null, reason: 'outage' });
  });

  it.each([
    ['began in it', { from: 0, until: 4_000 }, 'outage'],
    ['ran out in it', { from: 19_000, until: 23_000 }, 'outage'],
    ['came long after it', { from: -20_000, until: -10_000 }, 'away'],
  ])('and an absence that %s', (_, outage, reason) => {
    const battle = newBattle();
    battle.outages.b = outage;
    battle.drop(B, 1_000);
    expect(battle.outcome().reason).toBe(reason);
  });

  it('gives a seat back when its host recovers', () => {
    const battle = newBattle();
    battle.outages.b = { from: 1_000, until: null };
    battle.send(4_000, { type: 'tick' });
    battle.outages.b.until = 6_000;
    battle.play(...times(5, [7_000, 8_000]));
    expect(battle.outcome()).toEqual({ winner: A, reason: 'score' });
    expect(battle.state.disrupted).toBe(false);
  });

  it('that cost a question disrupts the battle, even if it is noticed only later', () => {
    const battle = newBattle();
    battle.arrive(B, 16_000);
    expect(battle.state.disrupted).toBe(false);
    battle.outages.b = { from: 14_000, until: null };
    battle.play([1_000, 1_000]);
    expect(battle.state.disrupted).toBe(true);
  });

  it.each([
    ['makes no miss of a question that it cost', { from: 14_000, until: null }, [true]],
    ['that came later leaves a timeout a miss', { from: 17_000, until: null }, [false, true]],
  ])('%s', (_, outage, marks) => {
    const battle = newBattle();
    battle.arrive(B, 16_000);
    battle.outages.b = outage;
    battle.play([1_000, 1_000]);
    expect(attemptsOf(battle.state, B).map(({ correct }) => correct)).toEqual(marks);
  });

  it('of every server costs only the open question', () => {
    const battle = newBattle();
    battle.outages = { a: { from: 1_000, until: null }, b: { from: 1_000, until: null } };
    for (const side of [A, B]) {
      battle.send(90_000, { type: 'arrive', side, ticket: 90_000, host: 'c' });
    }
    expect(battle.state).toMatchObject({ outcome: null, disrupted: true, closed: { length: 1 } });
  });
});
