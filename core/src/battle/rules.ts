export const BATTLE = {
  questions: 5,
  questionMs: 15_000,
  countdownMs: 3_000,
  revealMs: 2_500,
  mostLagCreditMs: 500,
  forfeitMs: 20_000,
} as const;

/** A battle knows its players only as the first and the second. */
export type Side = 0 | 1;
export type Pair<Item> = [Item, Item];

export const SIDES = [0, 1] as const;

export const otherSide = (side: Side): Side => (side === 0 ? 1 : 0);

export const forBoth = <Item>(make: (side: Side) => Item): Pair<Item> => [make(0), make(1)];

export function withSide<Item>(pair: Pair<Item>, side: Side, item: Item): Pair<Item> {
  return side === 0 ? [item, pair[1]] : [pair[0], item];
}
