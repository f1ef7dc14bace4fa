import fc from 'fast-check';
import { expect, it } from 'vitest';
import { TopicPlanner } from './topicPlan';

const section = (id, weight, topics = []) => ({ id, name: `Section ${id}`, weight, topics });
const anyTopic = () => true;
const countIn = (slots, id) => slots.filter(({ sectionId }) => sectionId === id).length;

it('follows the weights', () => {
  const sections = [section('a', 50), section('b', 30), section('c', 20)];
  const slots = new TopicPlanner(sections, [], anyTopic).take(100);
  expect(sections.map(({ id }) => countIn(slots, id))).toEqual([50, 30, 20]);
});

it('gives every section a question before any gets a second', () => {
  const weights = fc.array(fc.option(fc.integer({ min: 1, max: 100 })), { minLength: 1 });
  const property = fc.property(weights, (all) => {
    const sections = all.map((weight, at) => section(String(at), weight));
    const planner = new TopicPlanner(sections, [], anyTopic);
    expect(planner.take(planner.countEmptySections())).toHaveLength(all.length);
    expect(planner.countEmptySections()).toBe(0);
  });
  fc.assert(property, { seed: 1 });
});

it('fills the thinnest topics that are still worth asking about', () => {
  const sections = [section('a', 10, ['full', 'thin', 'bare', 'spent']), section('b', 90)];
  const covered = [
    { sectionId: 'a', topic: 'full', count: 9 },
    { sectionId: 'a', topic: 'thin', count: 1 },
  ];
  const planner = new TopicPlanner(sections, covered, ({ topic }) => topic !== 'spent');
  expect(planner.take(3, 'a').map(({ topic }) => topic)).toEqual(['bare', 'thin', 'bare']);
  expect(planner.take(1)).toEqual([{ sectionId: 'b', topic: 'Section b' }]);
  expect(new TopicPlanner(sections, covered, () => false).take(3)).toEqual([]);
});
