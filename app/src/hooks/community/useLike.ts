import type { Post } from '@certspar/core';
import { useMutation } from '@tanstack/react-query';
import { receivePost } from '../../services/community/cache';
import { setLiked } from '../../services/community/posts';
import { toast } from '../../utils/toast';

/** Shows a tap at once, and takes it back if the server refuses. */
export function useLike(post: Post) {
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (liked: boolean) => setLiked(post.id, liked),
    // Quick taps reach the server in the order in which they were made.
    scope: { id: `like ${post.id}` },
    onSuccess: receivePost,
    onError: (error) => toast('error', error.message),
  });
  const liked = isPending ? variables : post.liked;
  const likes = post.likes + Number(liked) - Number(post.liked);
  return { liked, likes, toggle: () => mutate(!liked) };
}
