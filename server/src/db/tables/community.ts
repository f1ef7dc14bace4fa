import type { ReportReason } from '@certspar/core';
import type { Generated, GeneratedAlways } from 'kysely';

interface Writing {
  id: Generated<string>;
  clientId: string | null;
  text: string;
  createdAt: Date;
}

interface Member {
  conversationId: string;
  userId: string;
  peerId: string | null;
}

export interface CommunityTables {
  posts: Writing & {
    position: GeneratedAlways<number>;
    userId: string;
    likes: Generated<number>;
    comments: Generated<number>;
    hidden: Generated<boolean>;
  };
  postLikes: { postId: string; userId: string };
  comments: Writing & { position: GeneratedAlways<number>; postId: string; userId: string };
  images: {
    id: Generated<string>;
    userId: string;
    kind: 'upload' | 'post' | 'avatar';
    postId: string | null;
    jpeg: Buffer;
    aspect: number;
    createdAt: Generated<Date>;
  };
  conversations: { id: Generated<string>; certId: string | null; lastPosition: Generated<number> };
  dmMembers: Member & { activity: number | null; unreadPosition: number | null };
  /** A view. */
  conversationMembers: Member;
  readMarks: { userId: string; conversationId: string; position: number };
  messages: Writing & {
    conversationId: string;
    position: number;
    senderId: string | null;
    deleted: Generated<boolean>;
    changedIn: Generated<string>;
  };
  reports: {
    id: GeneratedAlways<number>;
    reporterId: string | null;
    postId: string | null;
    commentId: string | null;
    messageId: string | null;
    targetId: GeneratedAlways<string>;
    reason: ReportReason;
    dismissed: Generated<boolean>;
    createdAt: Date;
  };
}
