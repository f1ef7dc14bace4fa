import fc from 'fast-check';
import { expect, it } from 'vitest';
import { seededRandom } from '../common/random';
import { drawQuestions } from './draw';

const sectionOf = (weight, kinds, section) => ({
  weight,
  questions: kinds.map((kind) => ({ kind, section })),
});

it('fills the set with no question twice, the unseen before the seen and the unwanted last', () => {
  const kinds = fc.array(fc.constantFrom('unseen', 'seen', 'unwanted'), { maxLength: 12 });
  const syllabus = fc.array(fc.tuple(fc.option(fc.integer({ min: 1, max: 100 })), kinds), {
    maxLength: 14,
  });
  const property = fc.property(syllabus, fc.nat(12), fc.integer(), (parts, count, seed) => {
    const sections = parts.map(([weight, some], index) => sectionOf(weight, some, index));
    const bank = sections.flatMap(({ questions }) => questions);
    const drawn = drawQuestions({
      sections,
      count,
      random: seededRandom(seed),
      isSeen: ({ kind }) => kind === 'seen',
      isLastResort: ({ kind }) => kind === 'unwanted',
    });
    expect(drawn).toHaveLength(Math.min(count, bank.length));
    expect(new Set(drawn).size).toBe(drawn.length);

    const left = bank.filter((question) => !drawn.includes(question));
    const jumpsQueue = ({ kind, section }, other) =>
      (kind === 'unwanted' && other.kind !== 'unwanted') ||
      (kind === 'seen' && other.kind === 'unseen' && other.section === section);
    expect(drawn.filter((one) => left.some((other) => jumpsQueue(one, other)))).toEqual([]);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

it('gives each section its weight to within one question, exactly so on average, in any order', () => {
  const weights = [4, 12, 22, 27, 35];
  const sections = weights.map((weight, index) =>
    sectionOf(weight, Array(20).fill('unseen'), index),
  );
  const random = seededRandom(2);
  const sets = Array.from({ length: 2_000 }, () => drawQuestions({ sections, count: 10, random }));

  weights.forEach((weight, index) => {
    const counts = sets.map((set) => set.filter(({ section }) => section === index).length);
    expect(new Set(counts)).toEqual(new Set([Math.floor(weight / 10), Math.ceil(weight / 10)]));
    expect(counts.reduce((a, b) => a + b) / sets.length).toBeCloseTo(weight / 10, 1);
    expect(sets.filter(([first]) => first.section === index).length / sets.length).toBeCloseTo(
      weight / 100,
      1,
    );
  });
  expect(new Set(sets.flat()).size).toBe(100);
});
