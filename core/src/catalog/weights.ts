import { sumOf } from '../common/numbers';

/**
 * Each section's share of its exam, summing to 1. Published weights are often midpoints that miss
 * 100, and a section without one counts as the average of the rest.
 */
export function sectionShares(sections: readonly { weight: number | null }[]): number[] {
  const known = sections.flatMap(({ weight }) => (weight === null ? [] : [weight]));
  const average = known.length > 0 ? sumOf(known, (weight) => weight) / known.length : 1;
  return sections.map(({ weight }) => (weight ?? average) / (average * sections.length));
}
