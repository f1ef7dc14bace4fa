import { groupOf, publish, say, sidewaysPhoto } from '@certspar/server/test/community';
import { button, expect, tab, test, text } from './support/fixtures';
import { look } from './support/look';

const COMMUNITY = { path: '/community' };
const people = (world, names, fields = {}) =>
  Promise.all(names.map((displayName) => world.learner({ displayName, ...fields })));
const card = (page, words) => page.getByRole('article').filter({ hasText: words });
const box = (page, name) => page.getByRole('textbox', { name });
const bubble = (page, words) => button(page.getByRole('log'), new RegExp(`: ${words}$`));
const longPress = (control) => control.click({ delay: 900 });

async function send(page, words, label = 'Write a message') {
  await box(page, label).fill(words);
  await button(page, 'Send').click();
  await expect(box(page, label)).toHaveValue('');
}

async function addPhoto(page, buffer) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Add photo').click();
  await (await choosing).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

test('Acceptance: Delete own post', async ({ world, phone }) => {
  const [author, viewer] = await people(world, ['Mika', 'Tobren']);
  const words = 'Booked my exam for March.';
  await publish(author, words);
  const [own, other] = await Promise.all([phone(author, COMMUNITY), phone(viewer, COMMUNITY)]);
  await expect(card(other, words)).toBeVisible();
  await expect(button(other, 'Delete post')).toBeHidden();

  await button(own, 'Delete post').click();
  await look(own, 'delete-post');
  await button(own, 'Delete').click();
  await expect(text(own, words)).toBeHidden();
  await expect(card(other, words)).toBeHidden();
  expect(JSON.stringify((await viewer.get('/v1/posts')).body.items)).not.toContain(words);
});

test('a post with a photo is liked, answered and reported, and its author blocked', async ({
  world,
  phone,
}) => {
  const [author, reader] = await people(world, ['Imani', 'Noor']);
  const own = await phone(author, { path: '/profile/edit' });
  await addPhoto(own, await sidewaysPhoto());
  await expect(button(own, 'Change photo')).toBeVisible();

  await own.goto('/community');
  await button(own, 'New post').click();
  await box(own, 'Your post').fill('My <b>subnetting</b> notes');
  await own.reload();
  await addPhoto(own, Buffer.from('Not a photo'));
  await expect(text(own, "That file can't be opened as a photo.")).toBeVisible();
  await addPhoto(own, await sidewaysPhoto());
  await expect(button(own, 'Remove photo')).toBeVisible();
  await look(own, 'new-post');
  await button(own, 'Post').click();
  await tab(own, 'Community').click();
  await expect(card(own, 'My <b>subnetting</b> notes')).toBeVisible();

  const page = await phone(reader, COMMUNITY);
  const post = card(page, 'subnetting');
  const sizes = (images) => images.map((image) => `${image.naturalWidth}×${image.naturalHeight}`);
  await expect.poll(() => post.locator('img').evaluateAll(sizes)).toEqual(['320×320', '300×400']);
  await button(post, 'Like, 0 likes').click();
  await button(post, 'Comment').click();
  await send(page, 'Very tidy!', 'Add a comment');
  await expect(card(page, 'Very tidy!')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(post, '1 comment')).toBeVisible();
  await expect(button(post, 'Unlike, 1 like')).toBeVisible();

  await button(post, 'More options').click();
  await look(page, 'options');
  await button(page, 'Report post').click();
  await look(page, 'report');
  await button(page, 'Leaked exam content').click();
  await expect(text(page, 'Reported.')).toBeVisible();
  const operator = await world.learner({ role: 'operator' });
  expect((await operator.get('/v1/operator/reports')).body.items).toContainEqual(
    expect.objectContaining({ reasons: { exam_leak: 1 } }),
  );

  await button(post, /^Imani/).click();
  await button(page, /^Block/).click();
  await expect(text(page, 'subnetting')).toBeHidden();
  await tab(page, 'Profile').click();
  await button(page, /^Blocked users/).click();
  await button(page, 'Unblock').click();
  await expect(text(page, 'Nobody is blocked')).toBeVisible();
  await tab(page, 'Community').click();
  await expect(post).toBeVisible();
});

test('two people chat, through a lost connection', async ({ world, phone }) => {
  const learners = await people(world, ['Saoirse', 'Halvard'], { certId: 'aws-clf' });
  await publish(learners[1], 'Looking for a study partner.');
  const [ann, bo] = await Promise.all(learners.map((learner) => phone(learner, COMMUNITY)));

  await button(ann, /^Halvard/).click();
  await button(ann, 'Send a message').click();
  await send(ann, 'Count me in');
  await expect(tab(bo, 'Community, 1 unread')).toBeVisible();
  await tab(bo, 'Messages (1)').click();
  await button(bo, 'Saoirse, 1 unread. Count me in').click();
  await send(bo, 'Great');
  await expect(bubble(ann, 'Great')).toBeVisible();

  await bo.context().setOffline(true);
  await world.restartServer();
  await box(bo, 'Write a message').fill('In a tunnel');
  await expect(text(bo, "You're offline.")).toBeVisible();
  await expect(button(bo, 'Send')).toBeDisabled();
  await look(bo, 'chat-offline');
  await expect(text(ann, 'Reconnecting.')).toBeHidden();
  await send(ann, 'Tonight');
  await send(ann, 'At eight');
  await longPress(bubble(ann, 'Count me in'));
  await button(ann, 'Delete').click();
  await expect(bubble(ann, 'Message deleted')).toBeVisible();
  await expect(bubble(bo, '.*')).toContainText(['Great', 'Count me in']);

  await bo.context().setOffline(false);
  await expect(bubble(bo, 'At eight')).toBeVisible();
  await expect(text(bo, 'Reconnecting.')).toBeHidden();
  await button(bo, 'Send').click();
  const newestFirst = [/In a tunnel/, /At eight/, /Tonight/, /Great/, /Message deleted/];
  for (const page of [ann, bo]) await expect(bubble(page, '.*')).toHaveText(newestFirst);
  await look(bo, 'chat');

  await longPress(bubble(bo, 'Tonight'));
  await button(bo, 'Report message').click();
  await button(bo, 'Spam or a scam').click();
  await expect(text(bo, 'Reported.')).toBeVisible();
  await button(ann, 'Back').click();
  await tab(ann, 'Messages').click();
  await expect(button(ann, 'Halvard. In a tunnel')).toBeVisible();
});

test('the group chat pages back to its start, and leads to a DM', async ({ world, phone }) => {
  const [talker, reader] = await people(world, ['Cormac', 'Zadie'], { certId: 'cisco-ccna' });
  const [group, socket] = [await groupOf(talker), await talker.connect()];
  for (let tip = 1; tip <= 25; tip++) await say(socket, group, `Tip ${tip}`);

  const page = await phone(reader, COMMUNITY);
  await tab(page, 'Messages (25)').click();
  await button(page, /25 unread\. Cormac: Tip 25$/).click();
  await send(page, 'Thanks');
  await socket.next('message:new', (message) => message.text === 'Thanks');
  socket.close();

  await expect(async () => {
    await bubble(page, '.*').last().scrollIntoViewIfNeeded();
    await expect(bubble(page, 'Tip 1')).toBeInViewport({ timeout: 300 });
  }).toPass();
  await button(page, 'Cormac').click();
  await button(page, 'Send a message').click();
  await expect(text(page, 'No messages yet')).toBeVisible();
  await button(page, 'Back').click();
  await expect(text(page, 'Group chat')).toBeVisible();
});
