import { z } from 'zod';
import { personSchema } from '../account/schemas';
import { certIdSchema } from '../catalog/schemas';
import { boundedText, idSchema, instantSchema } from '../common/schemas';
import { COMMUNITY_TEXT_LIMITS } from './limits';
import { clientIdSchema } from './posts';

/** Also what `message:new` and `message:deleted` carry. */
export const messageSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  /** Its place in the conversation: 1, 2, 3 and so on, in the order of saving. */
  position: z.int(),
  /** Null, like `sender`, once that account is deleted. */
  senderId: idSchema.nullable(),
  sender: personSchema.nullable(),
  /** Empty once deleted. */
  text: z.string(),
  createdAt: instantSchema,
  deleted: z.boolean(),
});
export type Message = z.infer<typeof messageSchema>;

/** `message:send`, which is acknowledged with `{ message }`. */
export const newMessageSchema = z.object({
  conversationId: idSchema,
  text: boundedText(1, COMMUNITY_TEXT_LIMITS.message),
  clientId: clientIdSchema,
});
export type NewMessage = z.infer<typeof newMessageSchema>;

export const conversationSchema = z.object({
  id: idSchema,
  type: z.enum(['dm', 'group']),
  /** The certification's name, or the other person's. */
  title: z.string(),
  certId: certIdSchema.nullable(),
  /** The other person in a DM, while their account exists. */
  peer: personSchema.nullable(),
  /** A DM takes no messages across a block, or after the other account is deleted. */
  closed: z.boolean(),
  unread: z.int(),
  lastMessage: messageSchema.nullable(),
});
export type Conversation = z.infer<typeof conversationSchema>;

export const newConversationSchema = z.object({ userId: idSchema });

/** The newest message that the learner has seen. */
export const readMarkSchema = z.object({ position: z.int32().positive() });

export const unreadTotalSchema = conversationSchema.pick({ unread: true });
export type UnreadTotal = z.infer<typeof unreadTotalSchema>;
