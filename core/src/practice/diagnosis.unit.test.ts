import { expect, it } from 'vitest';
import { accuracyOf, weakestSection } from './diagnosis';

const section = (id, weight, correct, answered) => ({ id, name: id, weight, correct, answered });

it('names the lowest accuracy among sections with 5 attempts, and the heavier of two equals', () => {
  const untried = section('untried', 40, 0, 4);
  const light = section('light', 10, 2, 5);
  expect(weakestSection([untried])).toBeNull();
  expect(weakestSection([untried, section('strong', 30, 5, 5), light])).toBe(light);
  expect(weakestSection([light, section('heavy', 20, 4, 10)]).id).toBe('heavy');
  expect(accuracyOf(section('empty', null, 0, 0))).toBe(0);
});
