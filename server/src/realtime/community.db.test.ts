import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { dmWith, groupOf, readAll, report, say, statusesOf, times } from '../../test/community';
import { startTestServer, suiteServer } from '../../test/testServer';
import { appendMessage } from '../db/queries/community/messages';

const server = suiteServer();
let second;
beforeAll(async () => {
  second = await startTestServer({ env: { DATABASE_URL: server.databaseUrl } });
});
afterAll(() => second?.close());
afterEach(() => vi.restoreAllMocks());

/** Connected learners, every other one on the second instance. */
const chatters = (count, fields) =>
  times(count, async (index) => {
    const learner = await server.learner(fields);
    const socket = await learner.connect(index % 2 ? second.url : server.url);
    onTestFinished(() => void socket.close());
    return { ...learner, socket, say: (...args) => say(socket, ...args) };
  });

const pathOf = ({ id }) => `/v1/conversations/${id}`;
const historyOf = async (learner, conversation) =>
  (await readAll(learner, `${pathOf(conversation)}/messages`)).reverse();
const unreadOf = async (learner) => (await learner.get('/v1/conversations/unread')).body.unread;
const nextText = async ({ socket }) => (await socket.next('message:new')).text;
const textsOf = (messages) => messages.map(({ text }) => text);

it('gives two people one DM, which both hear in the same order across instances', async () => {
  const pair = await chatters(2);
  const [dm, ...same] = await times(6, (n) => dmWith(pair[n % 2], pair[1 - (n % 2)].id));
  expect(same.map(({ id }) => id)).toEqual(same.map(() => dm.id));

  await times(44, (index) => pair[index % 2].say(dm, `Number ${index}`));
  const history = await historyOf(pair[0], dm);
  expect(history.map(({ position }) => position)).toEqual(await times(44, (index) => index + 1));
  for (const { socket } of pair) {
    for (const message of history) expect(await socket.next('message:new')).toEqual(message);
  }
});

it('saves and relays a resent message once, and holds 1,000 emoji', async () => {
  const [ann, bo] = await chatters(2);
  const dm = await dmWith(ann, bo.id);
  const [text, clientId] = ['😀'.repeat(1_000), randomUUID()];
  const acks = await times(5, () => ann.say(dm, text, { clientId }));
  expect(acks).toEqual(acks.map(() => acks[0]));
  expect((await ann.say(dm, `${text}!`)).error.code).toBe('invalid_input');

  await bo.say(dm, 'Mine', { clientId });
  expect([await nextText(bo), await nextText(bo)]).toEqual([text, 'Mine']);
  expect(await historyOf(bo, dm)).toMatchObject([{ position: 1 }, { position: 2 }]);
});

it('relays a message whose hint was lost', async () => {
  const [ann, bo] = await chatters(2);
  vi.spyOn(server.context.bus, 'publish').mockResolvedValue();
  await ann.say(await dmWith(ann, bo.id), 'Unannounced');
  expect(await nextText(bo)).toBe('Unannounced');
});

it('relays a message that was written first and committed last', async () => {
  const [ann, bo, cy] = await chatters(3);
  const [slow, quick] = [await dmWith(ann, bo.id), await dmWith(cy, bo.id)];
  await server.db.transaction().execute(async (transaction) => {
    const message = { conversationId: slow.id, senderId: ann.id, createdAt: new Date() };
    await appendMessage(transaction, { ...message, text: 'Slow' });
    await cy.say(quick, 'Quick');
    expect(await nextText(bo)).toBe('Quick');
  });
  await cy.say(quick, 'Again');
  expect([await nextText(bo), await nextText(bo)]).toEqual(['Slow', 'Again']);
});

it('keeps a DM and a group to their members', async () => {
  const [ann, bo] = await chatters(2, { targetCertId: 'cisco-ccna' });
  const [outsider] = await chatters(1, { targetCertId: 'aws-clf' });
  const group = await groupOf(ann);
  expect(group).toMatchObject({ type: 'group', certId: 'cisco-ccna', closed: false });

  for (const conversation of [group, await dmWith(ann, bo.id)]) {
    const { message } = await ann.say(conversation, 'Between us');
    expect(await nextText(bo)).toBe('Between us');
    const statuses = await statusesOf(
      outsider.get(pathOf(conversation)),
      outsider.get(`${pathOf(conversation)}/messages`),
      outsider.put(`${pathOf(conversation)}/read`, { position: 1 }),
      outsider.delete(`/v1/messages/${message.id}`),
      report(outsider, 'message', message),
    );
    expect(statuses).toEqual(statuses.map(() => 404));
    expect((await outsider.say(conversation, 'Let me in')).error.code).toBe('not_found');
  }
  await outsider.say(await groupOf(outsider), 'Quiet here');
  expect(await nextText(outsider)).toBe('Quiet here');

  await bo.patch('/v1/me', { targetCertId: 'aws-clf' });
  expect((await bo.get(pathOf(group))).status).toBe(404);
  expect((await groupOf(bo)).lastMessage.text).toBe('Quiet here');
});

it('counts what others sent since the mark, which never moves back or runs ahead', async () => {
  const [ann, bo] = await chatters(2);
  const dm = await dmWith(ann, bo.id);
  const mark = (position) => bo.put(`${pathOf(dm)}/read`, { position });
  await times(3, () => ann.say(dm, 'Hello'));
  expect([await unreadOf(ann), await unreadOf(bo)]).toEqual([0, 3]);

  await mark(2);
  await mark(1);
  expect(await unreadOf(bo)).toBe(1);
  await mark(999);
  await times(2, () => ann.say(dm, 'More'));
  expect((await bo.get(pathOf(dm))).body).toMatchObject({ unread: 2, title: ann.displayName });
});

it('lists the group, then the DMs that hold a message, the latest first', async () => {
  const [ann] = await chatters(1);
  const [, ...dms] = await times(23, async () => dmWith(ann, (await server.learner()).id));
  for (const dm of dms) await ann.say(dm, 'Hello');
  const listed = (await readAll(ann, '/v1/conversations')).map(({ id }) => id);
  expect(listed).toEqual([await groupOf(ann), ...dms.reverse()].map(({ id }) => id));
});

it('blanks a message for its sender or an operator, and tells its readers', async () => {
  const [ann, bo] = await chatters(2);
  const operator = await server.learner({ role: 'operator' });
  const dm = await dmWith(ann, bo.id);
  const clientId = randomUUID();
  const { message: regretted } = await ann.say(dm, 'Oops', { clientId });
  const { message: rude } = await ann.say(dm, 'Rude');

  expect((await bo.delete(`/v1/messages/${regretted.id}`)).status).toBe(403);
  await ann.delete(`/v1/messages/${regretted.id}`);
  const blank = { deleted: true, text: '' };
  expect(await bo.socket.next('message:deleted')).toEqual({ ...regretted, ...blank });
  await ann.say(dm, 'Oops', { clientId });

  await report(bo, 'message', rude, 'abuse');
  expect(await readAll(operator, '/v1/operator/reports')).toMatchObject([{ text: 'Rude' }]);
  await operator.post(`/v1/operator/reports/${rude.id}/remove`);
  expect(await readAll(operator, '/v1/operator/reports')).toEqual([]);
  expect(await historyOf(bo, dm)).toMatchObject([blank, blank]);
  expect((await bo.get(pathOf(dm))).body).toMatchObject({ unread: 0, lastMessage: blank });
});

it("hides a blocked person's messages, live ones too, and closes the DM both ways", async () => {
  const [ann, pest, cy] = await chatters(3, { targetCertId: 'aws-saa' });
  const [group, dm] = [await groupOf(ann), await dmWith(ann, pest.id)];
  await pest.say(dm, 'Before');
  expect(await nextText(ann)).toBe('Before');
  await ann.put(`/v1/blocks/${pest.id}`);

  const refusals = [
    await ann.say(dm, 'Hi'),
    await pest.say(dm, 'Hi'),
    await dmWith(ann, pest.id),
    await dmWith(pest, ann.id),
  ];
  for (const { error } of refusals) expect(error.code).toBe('conversation_closed');

  await pest.say(group, 'Noise');
  await cy.say(group, 'Signal');
  await pest.say(group, 'Noise');
  expect([await nextText(ann), await nextText(cy)]).toEqual(['Signal', 'Noise']);
  expect(textsOf(await historyOf(ann, group))).toEqual(['Signal']);
  expect(await historyOf(ann, dm)).toEqual([]);
  expect(await readAll(ann, '/v1/conversations')).toMatchObject([
    { unread: 1, lastMessage: { text: 'Signal' } },
  ]);
  expect(await unreadOf(ann)).toBe(1);
});

it("shows a deleted account's messages as deleted, and drops a DM that both have left", async () => {
  const [ann, bo] = await chatters(2);
  const dm = await dmWith(ann, bo.id);
  await times(2, () => ann.say(dm, 'Goodbye'));
  await bo.say(dm, 'Take care');
  await ann.delete('/v1/me');

  const blank = { deleted: true, text: '', senderId: null, sender: null };
  expect(await bo.socket.next('message:deleted')).toMatchObject(blank);
  expect(await historyOf(bo, dm)).toMatchObject([blank, blank, { text: 'Take care' }]);
  expect((await bo.get(pathOf(dm))).body).toMatchObject({ title: 'Deleted user', closed: true });

  await bo.delete('/v1/me');
  const left = server.db.selectFrom('conversations').select('id').where('id', '=', dm.id);
  expect(await left.execute()).toEqual([]);
});
