import { readdir } from 'node:fs/promises';
import { publish } from '@certspar/server/test/community';
import { searchForBattle } from './support/battle';
import { button, expect, tab, test, text } from './support/fixtures';
import { look } from './support/look';
import { answerQuestion, finishSet, goOn, startPractice, stockBank } from './support/practice';
import { latestCode } from './support/signUp';
import { expectUsable } from './support/usability';

const certId = 'jp-it-passport';
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, reducedMotion: 'reduce' };

test('every screen fits a small phone, can be touched and passes axe', async ({ world, phone }) => {
  test.slow();
  await stockBank(world, certId);
  const rival = await world.learner({
    certId,
    displayName: '寿限無寿限無五劫の擦り切れ海砂利水魚の水',
  });
  await publish(rival, `My notes are at https://example.com/${'w'.repeat(60)}`);
  const page = await phone(null, SMALL_PHONE);
  const toured = new Set();

  async function tap(...names) {
    for (const name of names) await button(page, name).first().click();
  }

  async function expectScreen(name, words) {
    await expect(text(page, words).first()).toBeVisible();
    await expectUsable(page, name);
    await look(page, `small-${name}`);
    toured.add(`${name}Screen.tsx`);
  }

  async function expectBehind(control, name, words) {
    await tap(control);
    await expectScreen(name, words);
    await tap(/^(Back|Close)$/);
  }

  await expectScreen('Welcome', 'Which exam is next?');
  await expect(button(page, 'Sign up')).toHaveCSS('transition-duration', '0s');
  await page.getByLabel('Search certifications').fill('ITパスポート');
  await tap(/^ITパスポート/);
  await expectScreen('Trial', 'Tap a choice');
  await finishSet(world, page);
  await tap('Sign up', 'Send code');
  await expectScreen('SignIn', 'Enter an e-mail address');
  await page.getByRole('textbox').fill(`${'w'.repeat(40)}@example.com`);
  await tap('Send code');
  await expectScreen('SignInCode', 'We sent a code');
  await page.getByRole('textbox').fill(await latestCode(world));
  await tap('Continue');
  await page.getByRole('textbox', { name: 'Name' }).fill('W'.repeat(20));
  await expectScreen('Onboarding', 'Your goal');
  await tap('Start studying');

  await expectScreen('Home', 'What to do next');
  await expectBehind('Answer', 'DailyQuestion', 'Tap a choice');
  await startPractice(page);
  await answerQuestion(world, page, { right: false });
  await expect(text(page, /^Why not/)).toBeInViewport();
  await expectScreen('Practice', 'Explanation');
  await expectBehind('Ask AI', 'AskAi', 'still unclear');
  await goOn(page);
  await finishSet(world, page);
  await expectScreen('Results', 'Accuracy by section');
  await expectBehind(/Wrong ·/, 'QuestionDetail', 'Explanation');
  await tap('Back to Home');

  await tab(page, 'Study').click();
  await expectScreen('Study', 'Due for review');
  await expectBehind('Open Review', 'Review', 'Nothing due');
  await expectBehind(/^Section Practice/, 'SectionPicker', 'seen');
  await expectBehind(/^Flashcards/, 'Flashcards', 'Tap to flip');
  await expectBehind(/^Glossary/, 'Glossary', 'Glossary');
  await expectBehind(/^Diagnosis/, 'Diagnosis', 'Accuracy by section');

  await tab(page, 'Community').click();
  await expectScreen('Community', 'My notes');
  await expectBehind('Comment', 'Post', 'No comments yet');
  await expectBehind('New post', 'NewPost', 'Your post');
  await tab(page, 'Messages').click();
  await expectBehind(/^ITパスポート/, 'Conversation', 'Say hello');

  await tab(page, 'Profile').click();
  await expectScreen('Profile', 'Accuracy');
  await expectBehind('Edit profile', 'EditProfile', 'Add photo');
  await expectBehind(/^History/, 'History', 'Latest first');
  await expectBehind('Plan Free', 'Plans', 'Your plan');
  await expectBehind('Blocked users', 'BlockedUsers', 'Nobody is blocked');

  await tab(page, 'Battle').click();
  await expectScreen('BattleLobby', 'No battles yet');
  await expectBehind(/^Challenge a friend/, 'Challenge', 'Your code');
  const socket = await rival.connect();
  await socket.emitWithAck('queue:join', { certId, ranked: true });
  await searchForBattle(page, 'Ranked');
  await expectScreen('BattleRoom', /^Question \d of 5/);
  await tap('Leave the battle');
  await expect(button(page, 'Keep playing')).toBeVisible();
  await expectUsable(page, 'A sheet');
  await tap('Leave and forfeit');
  await expectScreen('BattleResult', 'You left the battle');
  socket.close();
  await tap('Rankings');
  await expectScreen('Rankings', 'Rating this season');

  const files = await readdir(new URL('../app/src/screens', import.meta.url));
  expect(toured).toEqual(new Set(files.filter((file) => file.endsWith('Screen.tsx'))));
});
