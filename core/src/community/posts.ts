import { z } from 'zod';
import { personSchema } from '../account/schemas';
import { boundedText, idSchema, instantSchema } from '../common/schemas';
import { COMMUNITY_TEXT_LIMITS } from './limits';

const writingSchema = z.object({
  id: idSchema,
  userId: idSchema,
  author: personSchema,
  text: z.string(),
  createdAt: instantSchema,
});

export const postSchema = writingSchema.extend({
  /** A path on the server. */
  imageUrl: z.string().nullable(),
  /** Width over height, so that a list can leave room before the image arrives. */
  imageAspect: z.number().nullable(),
  likes: z.int(),
  /** Whether the caller likes it. */
  liked: z.boolean(),
  comments: z.int(),
  /** Reported and awaiting review, during which only its author is sent it. */
  hidden: z.boolean(),
  /** A deleted post is erased, so none is ever sent. */
  deleted: z.literal(false),
});
export type Post = z.infer<typeof postSchema>;

/** Made on the device. Sending the same one again returns the first result and adds nothing. */
export const clientIdSchema = idSchema.optional();

export const newPostSchema = z.object({
  text: boundedText(1, COMMUNITY_TEXT_LIMITS.post),
  imageId: idSchema.optional(),
  clientId: clientIdSchema,
});
export type NewPost = z.infer<typeof newPostSchema>;

export const uploadedImageSchema = z.object({ imageId: idSchema });
export type UploadedImage = z.infer<typeof uploadedImageSchema>;

/** `post:gone`: the post was deleted, removed or hidden. */
export type PostGone = Pick<Post, 'id'>;

export const commentSchema = writingSchema.extend({ postId: idSchema });
export type PostComment = z.infer<typeof commentSchema>;

export const newCommentSchema = z.object({
  text: boundedText(1, COMMUNITY_TEXT_LIMITS.comment),
  clientId: clientIdSchema,
});
export type NewComment = z.infer<typeof newCommentSchema>;
