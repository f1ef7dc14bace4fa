import { expect, it, vi } from 'vitest';
import { batched } from './batched';

const doubling = (before) =>
  vi.fn(async (numbers) => {
    await before(numbers);
    return numbers.map((number) => number * 2);
  });

it('sends the calls made during one query together, and gives each its own result', async () => {
  const later = [];
  const query = doubling(([first]) => first === 1 && later.push(double(2), double(3)));
  const double = batched(query);
  expect([await double(1), ...(await Promise.all(later))]).toEqual([2, 4, 6]);
  expect(query.mock.calls).toEqual([[[1]], [[2, 3]]]);
});

it('lets one bad item fail alone', async () => {
  const double = batched(doubling((numbers) => numbers.includes(2) && Promise.reject('bad')));
  const results = [1, 2, 3].map((number) => double(number).catch(String));
  expect(await Promise.all(results)).toEqual([2, 'bad', 6]);
});

it('fails a whole batch at once when the database is away', async () => {
  const query = doubling(() => Promise.reject(new Error('Connection terminated')));
  const results = await Promise.allSettled([1, 2].map(batched(query)));
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
  expect(query).toHaveBeenCalledOnce();
});

it('goes on past a batch that is stuck', async () => {
  const query = doubling(([first]) => first === 1 && new Promise(() => {}));
  const double = batched(query, { gatherMs: 10 });
  void double(1);
  await vi.waitUntil(() => query.mock.calls.length > 0);
  expect(await double(2)).toBe(4);
});
