import { useMutation } from '@tanstack/react-query';
import { communityKeys, refreshAndForget } from '../../services/community/cache';
import { PhotoAccessDenied, pickPhoto, uploadPhoto } from '../../services/community/photos';
import { createPost } from '../../services/community/posts';
import { useDraft } from '../useDraft';

export function useNewPost() {
  const picking = useMutation({ mutationFn: pickPhoto, gcTime: 0 });
  const photo = picking.data;
  const isPhotoDenied = picking.error instanceof PhotoAccessDenied;

  const draft = useDraft('new post', async (typed) => {
    const uploaded = photo && (await uploadPhoto(photo));
    await createPost({ ...typed, ...uploaded });
    // The timeline then starts again from its top, where the post is.
    await refreshAndForget(communityKeys.timeline);
  });

  function attachPhoto() {
    // With another photo it is another post, and must not pass for a resend of an earlier try.
    draft.setText(draft.text);
    picking.mutate();
  }

  return {
    draft,
    photo,
    attachPhoto,
    removePhoto: picking.reset,
    isAttaching: picking.isPending,
    isPhotoDenied,
    photoError: isPhotoDenied ? null : picking.error,
  };
}
