import { communityKeys, refresh } from '../../services/community/cache';
import { createComment, fetchComments, fetchPost } from '../../services/community/posts';
import { hasErrorCode } from '../../services/http';
import { usePagedData, useServerData } from '../useServerData';
import { useDraft } from '../useDraft';

export function usePost(postId: string) {
  const post = useServerData(communityKeys.post(postId), () => fetchPost(postId));
  const comments = usePagedData(communityKeys.comments(postId), (cursor) =>
    fetchComments(postId, cursor),
  );
  const draft = useDraft(`comment ${postId}`, async (typed) => {
    await createComment(postId, typed);
    void refresh(communityKeys.posts);
  });
  return {
    post,
    isGone: hasErrorCode(post.error, 'not_found'),
    comments: { ...comments, reload: () => refresh(communityKeys.posts) },
    draft,
  };
}
