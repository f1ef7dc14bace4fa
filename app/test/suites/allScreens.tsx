import { seasonAt } from '@certspar/core';
import { screen } from '@testing-library/react-native';
import { navigationRef } from '../../src/navigation/ref';
import { goBack, openLink } from '../phone';
import { MIKA, press, renderApp, shownScreen } from '../renderApp';
import { GLOSSARY, QUESTION, SET, studyReplies } from '../study';

const { id: ID } = QUESTION;
const CERT = `/v1/certifications/${MIKA.targetCertId}`;
const NOOR = { id: 'noor', displayName: 'Noor', avatarUrl: null };
const pageOf = (...items) => ({ items, nextCursor: null });
const written = (text) => ({
  id: ID,
  userId: NOOR.id,
  author: NOOR,
  text,
  createdAt: MIKA.createdAt,
});
const POST = { ...written('Passed!'), imageUrl: '/photo', imageAspect: 1, likes: 2, comments: 1 };
const ofTheExam = { certId: MIKA.targetCertId, certName: MIKA.targetCertName };

const replies = {
  ...studyReplies(),
  'GET /v1/certifications': pageOf({ id: 'ccna', name: 'CCNA', issuer: 'Cisco' }),
  'GET /v1/attempts': pageOf({
    id: ID,
    stem: 'Asked before',
    mode: 'daily',
    answeredAt: MIKA.createdAt,
  }),
  'GET /v1/attempts/totals': pageOf({ mode: 'daily', answered: 1, correct: 1 }),
  [`GET /v1/questions/${ID}`]: QUESTION,
  [`GET /v1/questions/${ID}/thread`]: {
    question: QUESTION,
    items: [{ id: ID, text: 'Why?', answer: 'Because.' }],
    questionsLeft: 3,
  },
  [`GET ${CERT}/rankings`]: {
    ...ofTheExam,
    season: seasonAt(Date.now()),
    players: 0,
    items: [],
    history: [],
  },
  [`GET /v1/battles/${ID}`]: {
    ...ofTheExam,
    kind: 'quick',
    state: 'finished',
    reason: 'left',
    winner: 0,
    side: 1,
    playerIds: [NOOR.id, MIKA.id],
    players: [NOOR, MIKA],
    scores: [0, 0],
    rounds: [],
    ratings: null,
  },
  'GET /v1/challenges/ABCDEF': { ...ofTheExam, code: 'ABCDEF', from: NOOR },
  'GET /v1/posts': pageOf(POST),
  [`GET /v1/posts/${ID}`]: POST,
  [`GET /v1/posts/${ID}/comments`]: pageOf(written('Well done')),
  [`GET /v1/conversations/${ID}`]: { id: ID, type: 'dm', title: 'Noor', peer: NOOR },
  [`GET /v1/conversations/${ID}/messages`]: pageOf({
    ...written('Hello'),
    sender: NOOR,
    position: 1,
  }),
  'GET /v1/blocks': pageOf(NOOR),
  'GET /v1/membership': { plan: 'free', planInterval: null, trialEndsAt: null, subscription: null },
};

// Each screen's link, and words that it shows once it has loaded.
const GUEST_SCREENS = {
  Welcome: ['welcome', 'CCNA'],
  Trial: [`trial/${MIKA.targetCertId}`, '62'],
  SignIn: ['sign-in', 'Send code'],
  SignUp: ['sign-up', 'Send code'],
  SignInCode: ['code/mika%40example.com', MIKA.email],
};
const LEARNER_SCREENS = {
  Home: ['', 'Weekly practice'],
  Study: ['study', 'Flashcards'],
  Glossary: ['glossary', GLOSSARY.items[0].definition],
  Diagnosis: ['diagnosis', 'Too early to tell'],
  BattleLobby: ['battle', 'Quick battle'],
  Rankings: ['rankings', 'First place is open'],
  Community: ['community', 'Passed!'],
  Profile: ['profile', MIKA.email],
  History: ['history', 'Asked before'],
  BlockedUsers: ['blocked', 'Unblock'],
  Practice: ['practice', '62'],
  Results: [`results/${SET.id}`, 'Your answers'],
  SectionPicker: ['sections', 'Concepts'],
  Review: ['review', /Nothing due/],
  QuestionDetail: [`questions/${ID}?choiceIndex=2`, QUESTION.whyWrong[2]],
  AskAi: [`questions/${ID}/ask`, 'Because.'],
  DailyQuestion: ['daily', '62'],
  Flashcards: ['flashcards', GLOSSARY.items[0].term],
  BattleRoom: ['battle/room', 'No battle in progress'],
  BattleResult: [`battles/${ID}`, 'You left the battle.'],
  Challenge: ['challenge/ABCDEF', 'Noor challenges you'],
  NewPost: ['new-post', 'Add photo'],
  Post: [`posts/${ID}`, 'Well done'],
  Conversation: [`conversations/${ID}`, 'Hello'],
  EditProfile: ['profile/edit', 'Save'],
  Plans: ['plans', /Buying a plan is unavailable/],
};

// On a first run, the libraries behind each screen are compiled while the test waits.
const PATIENCE_MS = 240_000;

it(
  'opens every screen by its link, and leaves it by going back',
  async () => {
    const [routes, drawn] = [new Set(), new Set()];

    async function expectScreen(name, words) {
      await screen.findAllByText(words, {}, { timeout: PATIENCE_MS / 4 });
      expect(shownScreen()).toBe(name);
      for (let at = navigationRef.getRootState(); at; at = at.routes[at.index].state) {
        at.routeNames.forEach((route) => routes.add(route));
        drawn.add(at.routes[at.index].name);
      }
    }

    async function tour(screens) {
      const [first] = Object.keys(screens);
      for (const [name, [path, words]] of Object.entries(screens)) {
        await openLink(path);
        await expectScreen(name, words);
        if (name === 'Practice') await press('C: 32');
        for (let steps = 0; steps < 2 && shownScreen() !== first; steps++) await goBack();
        expect(shownScreen()).toBe(first);
      }
      await screen.unmountAsync();
    }

    await renderApp({ user: null, replies });
    await tour(GUEST_SCREENS);
    await renderApp({ user: { ...MIKA, targetCertId: null }, replies });
    await tour({ Onboarding: ['onboarding', 'Start studying'] });
    await renderApp({ replies });
    await tour(LEARNER_SCREENS);

    expect([...routes].filter((route) => !drawn.has(route))).toEqual([]);
  },
  PATIENCE_MS,
);
