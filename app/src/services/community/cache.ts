// Keeps the fetched posts and messages in step with what happens afterwards.
import { withLiveMessage, type Message, type Page, type Post, type PostGone } from '@certspar/core';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { queryClient } from '../queryClient';

type Pages<Item> = InfiniteData<Page<Item>>;

/** A key also stands for every key that begins with it. */
export const communityKeys = {
  all: ['community'],
  posts: ['community', 'posts'],
  timeline: ['community', 'posts', 'timeline'],
  post: (id: string) => ['community', 'posts', 'one', id],
  comments: (postId: string) => ['community', 'posts', 'comments', postId],
  chat: ['community', 'chat'],
  inbox: ['community', 'chat', 'inbox'],
  unread: ['community', 'chat', 'inbox', 'unread'],
  conversation: (id: string) => ['community', 'chat', 'one', id],
  messages: (conversationId: string) => ['community', 'chat', 'one', conversationId, 'messages'],
  blocked: ['community', 'blocked'],
};

/** Fetches afresh, and drops any reply on its way, which may predate the change. */
export async function refresh(queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** Also empties what is off screen, so that something now hidden cannot flash up there later. */
export async function refreshAndForget(queryKey: QueryKey): Promise<void> {
  await queryClient.resetQueries({ queryKey, type: 'inactive' });
  await refresh(queryKey);
}

/** Waits for a reply that is on its way, which could predate an edit and would overwrite it. */
function pendingReply(queryKey: QueryKey): Promise<void> {
  return queryClient.refetchQueries(
    { queryKey, fetchStatus: 'fetching' },
    { cancelRefetch: false },
  );
}

function editTimeline(edit: (posts: Post[]) => Post[]): void {
  const editPage = (page: Page<Post>) => ({ ...page, items: edit(page.items) });
  const apply = () =>
    queryClient.setQueryData<Pages<Post>>(
      communityKeys.timeline,
      (held) => held && { ...held, pages: held.pages.map(editPage) },
      // One edit does not make the rest of it fresh.
      { updatedAt: 0 },
    );
  apply();
  void pendingReply(communityKeys.timeline).then(apply);
}

export function receivePost(post: Post): void {
  editTimeline((posts) => posts.map((held) => (held.id === post.id ? post : held)));
  queryClient.setQueryData<Post>(communityKeys.post(post.id), (held) => held && post);
}

export function dropPost({ id }: PostGone): void {
  editTimeline((posts) => posts.filter((held) => held.id !== id));
  void refresh(communityKeys.post(id));
}

export async function receiveMessage(message: Message): Promise<void> {
  const queryKey = communityKeys.messages(message.conversationId);
  await pendingReply(queryKey);
  const [, shown] =
    queryClient.getQueriesData<Pages<Message>>({ queryKey, type: 'active' })[0] ?? [];
  const pages = shown && withLiveMessage(shown.pages, message);
  if (pages) queryClient.setQueryData(queryKey, { ...shown, pages });
  else void queryClient.invalidateQueries({ queryKey });
}
