import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { forgetStudyData } from '../../src/store/practice/forgetStudyData';
import { holdSet } from '../../src/store/practice/heldSets';
import { refreshOverview } from '../../src/store/practice/refresh';
import { recordOf } from '../../src/store/practice/useStudyStore';
import { useAccountStore } from '../../src/store/useAccountStore';
import { fakeServer, refusal } from '../fakeServer';
import { openLink } from '../phone';
import { MIKA, press, renderApp } from '../renderApp';
import { overview, pack, QUESTION, receiptFor, SET, studyReplies } from '../study';

const START = 'POST /v1/practice-sessions';
const FILLING = { certId: SET.certId, state: 'filling', published: 3, needed: 10, message: null };
const allStored = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

describe('Home', () => {
  it.each([
    ['a failure', {}, "That didn't load"],
    ['no connection', { online: false }, 'Needs connection.'],
  ])('shows %s when it has nothing yet', async (_, setup, text) => {
    await renderApp(setup);
    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  it("goes by the server's date, and shows 0 for a streak that is lost", async () => {
    await renderApp({
      user: { ...MIKA, examDate: '2027-02-04' },
      replies: { 'GET /v1/home': overview({ streak: 9, lastStudyDate: '2027-01-09' }) },
    });
    expect(await screen.findByLabelText(/^0 day streak/)).toBeOnTheScreen();
    expect(screen.getByLabelText('23 Days to your exam')).toBeOnTheScreen();
  });
});

describe('a question', () => {
  it('takes one of two taps, stores it and gives its verdict while the server is silent', async () => {
    let giveUp;
    const silence = () => new Promise((_, reject) => (giveUp = reject));
    await renderApp({ at: ['Practice'], replies: { [START]: SET, 'POST /v1/attempts': silence } });
    const wrong = await screen.findByRole('button', { name: 'C: 32' });
    const right = screen.getByRole('button', { name: 'B: 30' });
    await act(async () => [wrong, right].forEach((choice) => fireEvent.press(choice)));

    expect(await screen.findByText(QUESTION.whyWrong[2])).toBeOnTheScreen();
    expect(screen.getByText(QUESTION.stem, { normalizer: (text) => text })).toBeOnTheScreen();
    expect(notificationAsync.mock.calls).toEqual([['error']]);
    expect(JSON.parse(await AsyncStorage.getItem('certspar.study'))).toMatchObject({
      version: 1,
      state: { records: { [MIKA.id]: { outbox: { attempts: [{ choiceIndex: 2 }] } } } },
    });
    giveUp(new Error('Timed out'));
  });

  it('says so when the device is full, and still sends the answer', async () => {
    const { calls } = await renderApp({ at: ['Practice'], replies: studyReplies() });
    await screen.findByRole('button', { name: 'B: 30' });
    const write = AsyncStorage.setItem.getMockImplementation();
    AsyncStorage.setItem.mockImplementation((key, value) =>
      key === 'certspar.study' ? Promise.reject(new Error('Disk full')) : write(key, value),
    );
    await press('B: 30');
    AsyncStorage.setItem.mockImplementation(write);
    expect(await screen.findByText(/This device is full/)).toBeOnTheScreen();
    expect(calls.filter(({ route }) => route === 'POST /v1/attempts')).toHaveLength(1);
  });

  it('waits for a bank that is being written, and starts by itself', async () => {
    let bank = FILLING;
    await renderApp({
      at: ['Practice'],
      replies: {
        [START]: () => (bank.state === 'ready' ? SET : bank),
        [`GET /v1/certifications/${SET.certId}/bank`]: () => bank,
      },
    });
    expect(await screen.findByLabelText('3 of 10 questions ready')).toBeOnTheScreen();
    bank = { ...FILLING, state: 'ready' };
    expect(await screen.findByRole('button', { name: 'B: 30' })).toBeEnabled();
  });

  it('shows a limit that only the server knew of', async () => {
    await renderApp({ at: ['Practice'], replies: { [START]: refusal(403, 'practice_limit') } });
    expect(await screen.findByText('Weekly limit reached')).toBeOnTheScreen();
  });
});

describe('an unfinished set', () => {
  const held = { ...SET, sessionId: SET.id, position: 0 };
  const withAnswers = (answered) => [{ id: SET.id, answered }];

  it.each([
    ['resumes on the device while the server agrees', withAnswers(0), 0],
    ['is asked for again once another device has gone on with it', withAnswers(1), 1],
    ['does not resume once another device has finished it', [], 1],
  ])('%s', async (_, openSets, starts) => {
    holdSet(MIKA.id, held);
    const replies = { ...studyReplies(), 'GET /v1/home': overview({ openSets }) };
    const { calls } = await renderApp({ replies });
    await screen.findByText('Weekly practice');
    await openLink('practice');
    await screen.findByText('62');
    expect(calls.filter(({ route }) => route === START)).toHaveLength(starts);
  });

  it('is not judged by an overview from before it, nor Home by one of an earlier target', async () => {
    await renderApp({ online: false });
    fakeServer({ 'GET /v1/home': ({ params }) => overview(params) });
    const asking = refreshOverview(MIKA);
    holdSet(MIKA.id, held);
    await asking;
    await refreshOverview({ ...MIKA, targetCertId: 'cisco-ccna' });
    expect(recordOf(MIKA.id).sets).toEqual([held]);
    expect(recordOf(MIKA.id).overview.certId).toBe(MIKA.targetCertId);
  });
});

describe('the device', () => {
  it('reviews a question that is kept for battles without ever storing it', async () => {
    const due = { userId: MIKA.id, stage: 0, dueAt: '2027-01-12T00:00:00Z', dueOn: '2027-01-12' };
    const item = { ...due, questionId: QUESTION.id, question: { ...QUESTION, battleOnly: true } };
    await renderApp({
      at: ['Review'],
      replies: {
        'GET /v1/home': overview({ reviewsDue: 1 }),
        'POST /v1/offline-packs': pack({ questions: [], dailies: [] }),
        'GET /v1/review': { items: [item], nextCursor: null },
        'POST /v1/attempts': receiptFor,
      },
    });
    await press('Review 1 question');
    await press('C: 32');
    expect(await screen.findByText(QUESTION.explanation)).toBeOnTheScreen();
    expect(await allStored()).not.toContain(QUESTION.explanation);
  });

  it('keeps nothing from replies that arrive after their account was deleted', async () => {
    const user = { ...MIKA, id: '99999999-9999-4999-8999-999999999999' };
    const releases = [];
    const held = (reply) => () => new Promise((resolve) => releases.push(() => resolve(reply)));
    await renderApp({
      user,
      replies: { 'GET /v1/home': held(overview()), 'POST /v1/offline-packs': held(pack()) },
    });
    await waitFor(() => expect(releases).toHaveLength(2));
    await act(() => useAccountStore.getState().signOut());
    await forgetStudyData(user.id);
    await act(async () => releases.forEach((release) => release()));
    expect(await allStored()).not.toContain(user.id);
  });
});

it('says why an empty bank refused a set, and tries again', async () => {
  const replies = [refusal(503, 'bank_unavailable', 'Nothing could be written.'), SET];
  await renderApp({
    replies: { ...studyReplies(), [START]: () => replies.shift() },
    at: ['Practice'],
  });
  expect(await screen.findByText('No questions yet')).toBeOnTheScreen();
  expect(screen.getByText('Nothing could be written.')).toBeOnTheScreen();
  await press('Try again');
  expect(await screen.findByText(QUESTION.stem)).toBeOnTheScreen();
});
