import { seasonAt, seasonBefore } from '@certspar/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { ratingLine } from '../../src/utils/ratingLine';
import { timeLeft } from '../../src/utils/seasonWording';
import { MIKA, press, renderApp } from '../renderApp';

const ROUTE = `GET /v1/certifications/${MIKA.targetCertId}/rankings`;
const EMPTY = {
  certName: MIKA.targetCertName,
  season: seasonAt(Date.now()),
  players: 0,
  items: [],
  me: null,
  history: [],
};
const RESULTS = { avatarUrl: null, wins: 1, losses: 0, draws: 0 };
const LEADER = { ...RESULTS, userId: 'wren', displayName: 'Wren', rank: 1, rating: 1716 };
const OWN = { ...RESULTS, userId: MIKA.id, displayName: 'Mika', rank: 230, rating: 1516 };
const LIVED_IN = {
  ...EMPTY,
  players: 312,
  items: [LEADER],
  me: { ...OWN, deviation: 52 },
  history: [{ at: '2027-01-05T12:00:00Z', before: 1500, after: 1516 }],
};

const open = (setup) => renderApp({ at: ['BattleTab', { screen: 'Rankings' }], ...setup });
const replying = (reply) => ({ replies: { [ROUTE]: reply } });

describe('Rankings', () => {
  it.each([
    ['an empty season', replying(EMPTY), 'First place is open'],
    ['that a score needs a battle', replying({ ...LIVED_IN, me: null }), 'Needs one ranked battle'],
    [
      'that a score needs more players',
      replying({ ...LIVED_IN, players: 9, me: { ...OWN, deviation: null } }),
      'Needs 10 players, 9 so far',
    ],
    ['a failure', {}, "That didn't load"],
    ['no connection', { online: false }, 'Needs connection.'],
  ])('shows %s', async (_, setup, text) => {
    await open(setup);
    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  it('shows the score, graph and row of a learner below the top, then last season', async () => {
    const lastSeason = { ...EMPTY, season: seasonBefore(Date.now()) };
    await open(replying(({ params }) => (params.season === 'current' ? LIVED_IN : lastSeason)));
    expect(await screen.findByLabelText('Deviation score: 52.0')).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/^Rank 230, Mika \(you\)/)[0]).toBeOnTheScreen();
    fireEvent(screen.getByTestId('graph'), 'layout', { nativeEvent: { layout: { width: 320 } } });
    expect(await screen.findByLabelText(/lowest 1,500, highest 1,516/)).toBeOnTheScreen();

    await press('See last season');
    expect(await screen.findByText('No table last season')).toBeOnTheScreen();
  });
});

it.each([
  [7 * 24 * 60, '7d 0h left'],
  [23 * 60 + 59.5, '1d 0h left'],
  [185, '3h 5m left'],
  [0.1, '1m left'],
  [0, 'Ended'],
])('counts %d minutes down as "%s"', (minutes, words) => {
  expect(timeLeft(minutes * 60_000)).toBe(words);
});

it('names each day on the graph once, and only where there is room', () => {
  const battles = (day, length) =>
    Array.from({ length }, () => ({ at: new Date(2027, 0, day, 12), before: 1500, after: 1500 }));
  const line = ratingLine([...battles(4, 20), ...battles(5, 1), ...battles(6, 9)]);
  expect(line.filter(({ label }) => label).map(({ step, label }) => [step, label])).toEqual([
    [0, 'Mon'],
    [21, 'Tue'],
    [26, 'Wed'],
  ]);
});
