import type { LocalDate, Plan, PlanInterval, User } from '@certspar/core';
import type { Generated, Selectable } from 'kysely';

export interface AccountTables {
  users: {
    id: Generated<string>;
    authId: string;
    email: string | null;
    role: Generated<User['role']>;
    displayName: string;
    avatarUrl: string | null;
    plan: Generated<Plan>;
    planInterval: PlanInterval | null;
    planEndsAt: Date | null;
    trialEndsAt: Date | null;
    targetCertId: string | null;
    examDate: LocalDate | null;
    reminderTime: Generated<string>;
    timezone: Generated<string>;
    streak: Generated<number>;
    lastStudyDate: LocalDate | null;
    freezeUsedWeek: string | null;
    createdAt: Generated<Date>;
  };
  socialIdentities: { issuer: string; subject: string; userId: string };
  signInCodes: {
    id: Generated<number>;
    emailHash: Buffer;
    codeHash: Buffer;
    tries: Generated<number>;
    used: Generated<boolean>;
    createdAt: Generated<Date>;
  };
  authTokens: {
    hash: Buffer;
    kind: 'access' | 'refresh';
    userId: string;
    sessionId: string;
    generation: number;
    expiresAt: Date;
  };
  blocks: { userId: string; blockedId: string; createdAt: Generated<Date> };
}

export type Learner = Selectable<AccountTables['users']>;
