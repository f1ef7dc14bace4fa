import type { PostGone } from '@certspar/core';
import type { Channel } from '../../db/bus';

/** Only wakes each instance, which then reads what changed from the database. */
export const MESSAGES_CHANGED: Channel<null> = 'messages_changed';

export const POST_GONE: Channel<PostGone> = 'post_gone';
