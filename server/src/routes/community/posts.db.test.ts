import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  commentOn,
  flatImage,
  publish,
  readAll,
  report,
  statusesOf,
  times,
} from '../../../test/community';
import { operate } from '../../../test/operator';
import { suiteServer } from '../../../test/testServer';

const server = suiteServer();
const learners = (count) => times(count, () => server.learner());
const idsOf = (items) => items.map(({ id }) => id);
const timelineOf = async (learner) => idsOf(await readAll(learner, '/v1/posts'));
const reread = async (learner, { id }) => (await learner.get(`/v1/posts/${id}`)).body;

async function postWithEverything(author, commenter) {
  const post = await publish(author, 'Look', await flatImage(8, 8).png().toBuffer());
  return { post, comment: await commentOn(commenter, post) };
}

async function expectOutOfReach(viewer, { post, comment }) {
  const path = `/v1/posts/${post.id}`;
  const statuses = await statusesOf(
    viewer.get(path),
    viewer.get(post.imageUrl),
    viewer.get(`${path}/comments`),
    viewer.post(`${path}/comments`, { text: 'Hello?' }),
    viewer.put(`${path}/like`),
    viewer.delete(`${path}/like`),
    viewer.delete(path),
    report(viewer, 'post', post),
    report(viewer, 'comment', comment),
  );
  expect(statuses).toEqual(statuses.map(() => 404));
  expect(await timelineOf(viewer)).not.toContain(post.id);
}

describe('a post', () => {
  it.each([
    ['emoji', '😀'.repeat(500)],
    ['kanji', '資'.repeat(500)],
    ['joined emoji', '👨‍👩‍👧'.repeat(100)],
    ['letters and line breaks', `${'a'.repeat(40)}\n`.repeat(10) + 'a'.repeat(90)],
  ])('holds 500 code points of %s, and no more', async (_, text) => {
    const author = await server.learner();
    const post = await reread(author, await publish(author, text));
    expect(post).toMatchObject({ text, userId: author.id, imageUrl: null, deleted: false });
    expect((await publish(author, `${text}a`)).error.message).toMatch('at most 500');
  });

  it('is signed with a name of 2 to 20 code points', async () => {
    const author = await server.learner();
    const rename = (length) => author.patch('/v1/me', { displayName: '𠮷'.repeat(length) });
    expect(await statusesOf(...[1, 20, 21].map(rename))).toEqual([400, 200, 400]);
    expect((await publish(author)).author.displayName).toBe('𠮷'.repeat(20));
  });

  it('is listed once, newest first, though others arrive between pages', async () => {
    const author = await server.learner();
    await times(25, () => publish(author));
    const newest = await publish(author);
    const whole = await timelineOf(author);
    const first = (await author.get('/v1/posts')).body;
    await publish(author);
    const second = (await author.get(`/v1/posts?cursor=${first.nextCursor}`)).body;
    expect(idsOf([...first.items, ...second.items])).toEqual(whole);
    expect(whole[0]).toBe(newest.id);
  });

  it('is saved once when resent, and so is a comment', async () => {
    const author = await server.learner();
    const body = { text: 'Once', clientId: randomUUID() };
    const resend = async (path) =>
      new Set(await times(4, async () => (await author.post(path, body)).body.id));
    const [id, ...others] = await resend('/v1/posts');
    expect(others).toEqual([]);
    expect((await resend(`/v1/posts/${id}/comments`)).size).toBe(1);
    expect((await reread(author, { id })).comments).toBe(1);
  });

  it('is deleted by its author alone, with all that hangs on it', async () => {
    const [author, other] = await learners(2);
    const made = await postWithEverything(author, other);
    const path = `/v1/posts/${made.post.id}`;
    const attempts = [other.delete(path), author.delete(`/v1/comments/${made.comment.id}`)];
    expect(await statusesOf(...attempts)).toEqual([403, 403]);
    expect((await author.delete(path)).status).toBe(204);
    await expectOutOfReach(author, made);
    await expectOutOfReach(other, made);
  });

  it.each(['0', '1.5', '1e30', 'abc'])('refuses the cursor %s', async (cursor) => {
    const learner = await server.learner();
    expect((await learner.get(`/v1/posts?cursor=${cursor}`)).status).toBe(400);
  });
});

describe('counts', () => {
  it('stay right under parallel and repeated calls', async () => {
    const fans = await learners(6);
    const post = await publish(fans[0]);
    const like = `/v1/posts/${post.id}/like`;
    const [comments] = await Promise.all([
      times(24, (index) => commentOn(fans[index % 6], post)),
      times(18, (index) => fans[index % 6].put(like)),
    ]);
    await times(3, () =>
      Promise.all([fans[1].delete(like), fans[1].delete(`/v1/comments/${comments[1].id}`)]),
    );
    expect(await reread(fans[0], post)).toMatchObject({ likes: 5, liked: true, comments: 23 });
    expect((await reread(fans[1], post)).liked).toBe(false);
    expect(await readAll(fans[0], `/v1/posts/${post.id}/comments`)).toHaveLength(23);
  });

  it('stay right when friends delete their accounts together, in mid-activity', async () => {
    const [stayer, ...leavers] = await learners(5);
    const everyone = [stayer, ...leavers];
    const posts = await Promise.all(everyone.map((learner) => publish(learner)));
    const react = (learner) =>
      posts.flatMap(({ id }) => [
        learner.put(`/v1/posts/${id}/like`),
        learner.post(`/v1/posts/${id}/comments`, { text: 'Hi' }),
      ]);
    await Promise.all(everyone.flatMap(react));

    const leaving = leavers.flatMap((leaver) => [leaver.delete('/v1/me'), ...react(leaver)]);
    expect(Math.max(...(await statusesOf(...leaving, ...react(stayer))))).toBeLessThan(500);
    expect(await reread(stayer, posts[0])).toMatchObject({ likes: 1, comments: 2 });
    expect(await timelineOf(stayer)).not.toContain(posts[1].id);
  });
});

describe('a block', () => {
  it("hides the other's posts and comments until it is lifted", async () => {
    const [blocker, pest, bystander] = await learners(3);
    const made = await postWithEverything(pest, bystander);
    const own = await postWithEverything(blocker, pest);
    await times(2, () => blocker.put(`/v1/blocks/${pest.id}`));

    await expectOutOfReach(blocker, made);
    expect(await readAll(blocker, `/v1/posts/${own.post.id}/comments`)).toEqual([]);
    expect((await report(blocker, 'comment', own.comment)).status).toBe(404);
    expect((await commentOn(pest, own.post)).error.code).toBe('forbidden');
    expect(await timelineOf(bystander)).toContain(made.post.id);
    expect(await readAll(blocker, '/v1/blocks')).toEqual([made.post.author]);

    await blocker.delete(`/v1/blocks/${pest.id}`);
    expect(await timelineOf(blocker)).toContain(made.post.id);
  });

  it('needs another, real person', async () => {
    const learner = await server.learner();
    const blocks = [learner.id, randomUUID()].map((id) => learner.put(`/v1/blocks/${id}`));
    expect(await statusesOf(...blocks)).toEqual([400, 404]);
  });
});

describe('reports', () => {
  it('hide a post at five different people, until an operator restores it', async () => {
    const [author, viewer, leaver, ...reporters] = await learners(8);
    const operator = await server.learner({ role: 'operator' });
    const made = await postWithEverything(author, author);
    const { post } = made;

    expect((await report(author, 'post', post)).status).toBe(400);
    await report(leaver, 'post', post);
    await leaver.delete('/v1/me');
    await times(12, (index) => report(reporters[index % 4], 'post', post));
    expect(await timelineOf(viewer)).toContain(post.id);

    await report(reporters[4], 'post', post, 'abuse');
    await expectOutOfReach(viewer, made);
    expect((await reread(author, post)).hidden).toBe(true);
    const imageReads = [server.guest, operator].map((caller) => caller.get(post.imageUrl));
    expect(await statusesOf(...imageReads)).toEqual([404, 200]);
    expect(await readAll(operator, '/v1/operator/reports')).toMatchObject([
      { targetId: post.id, text: 'Look', hidden: true, reasons: { spam: 5, abuse: 1 } },
    ]);

    await operator.post(`/v1/operator/reports/${post.id}/restore`);
    await times(5, (index) => report(reporters[index], 'post', post));
    expect(await readAll(operator, '/v1/operator/reports')).toEqual([]);
    await report(viewer, 'post', post);
    expect(await timelineOf(viewer)).toContain(post.id);

    await operator.post(`/v1/operator/reports/${post.id}/remove`);
    await expectOutOfReach(author, made);
  });

  it('that arrive together hide it too, and are reviewed from the command line', async () => {
    const [author, ...reporters] = await learners(6);
    const post = await publish(author, 'Dumps \u001b[2J\nfor sale');
    const comment = await commentOn(author, post);
    await report(reporters[0], 'comment', comment);
    await times(5, (index) => report(reporters[index], 'post', post, 'exam_leak'));

    const { out } = await operate(server, 'reports', 'list');
    expect(out).toMatch(/comment\n.*1 spam[^]*post, hidden\n.*5 exam_leak/);
    expect(out).toContain('Dumps \\u001b[2J for sale');

    await operate(server, 'reports', 'restore', post.id);
    await operate(server, 'reports', 'remove', comment.id);
    expect(await reread(reporters[0], post)).toMatchObject({ hidden: false, comments: 0 });
    expect((await operate(server, 'reports', 'remove', post.id)).code).toBe(1);
  });
});
