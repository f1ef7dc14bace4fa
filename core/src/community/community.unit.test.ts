import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { newMessageSchema } from './conversations';
import { withLiveMessage } from './messageOrder';
import { newCommentSchema, newPostSchema } from './posts';

const countdown = (from) => Array.from({ length: from }, (_, index) => from - index);
const historyOf = (count) => [
  { items: countdown(count).map((position) => ({ position })), nextCursor: null },
];

describe('a live message', () => {
  it('is added when it is the next, ignored when it is held, and refused after a gap', () => {
    expect(withLiveMessage(historyOf(0), { position: 1 })).toEqual(historyOf(1));
    expect(withLiveMessage(historyOf(3), { position: 4 })).toEqual(historyOf(4));
    expect(withLiveMessage(historyOf(3), { position: 3 })).toEqual(historyOf(3));
    expect(withLiveMessage(historyOf(3), { position: 5 })).toBeNull();
    expect(withLiveMessage([], { position: 1 })).toBeNull();
  });

  it('never leaves a gap or a double, however arrivals are lost, repeated or shuffled', () => {
    const arrivals = fc.array(fc.integer({ min: 1, max: 6 }), { maxLength: 40, size: 'max' });
    const staysWhole = fc.property(arrivals, (positions) => {
      let pages = historyOf(0);
      for (const position of positions) pages = withLiveMessage(pages, { position }) ?? pages;
      expect(pages).toEqual(historyOf(pages[0].items.length));
    });
    fc.assert(staysWhole, { seed: 1 });
  });
});

it.each([
  ['post', 500, newPostSchema],
  ['comment', 300, newCommentSchema],
  ['message', 1_000, newMessageSchema],
])('a %s holds from 1 to %i code points', (_, limit, schema) => {
  const accepts = (text) => schema.shape.text.safeParse(text).success;
  const texts = [' \n', '😀', '😀'.repeat(limit), '😀'.repeat(limit + 1)];
  expect(texts.map(accepts)).toEqual([false, true, true, false]);
});
