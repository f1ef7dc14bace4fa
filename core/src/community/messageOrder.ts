import type { Page } from '../common/paging';

/**
 * A conversation's pages, newest first, after a message has arrived live. Null when others may lie
 * between it and the newest one held: the pages must then be fetched again, so no gap ever shows.
 */
export function withLiveMessage<Item extends { position: number }>(
  pages: Page<Item>[],
  message: Item,
): Page<Item>[] | null {
  const [first, ...older] = pages;
  const newest = first?.items[0]?.position ?? 0;
  if (message.position <= newest) return pages;
  if (!first || message.position > newest + 1) return null;
  return [{ ...first, items: [message, ...first.items] }, ...older];
}
