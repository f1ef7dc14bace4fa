import type { User } from '@certspar/core';
import { createContext, use } from 'react';

/** A signed-in user who has finished onboarding. */
type Learner = User & { targetCertId: string; targetCertName: string };

export function isLearner(user: User | null): user is Learner {
  return Boolean(user?.targetCertId);
}

export const LearnerContext = createContext<Learner | null>(null);

/** For the screens behind sign-in, which are unmounted before the learner goes. */
export function useLearner(): Learner {
  const learner = use(LearnerContext);
  if (!learner) throw new Error('useLearner was called outside the signed-in screens.');
  return learner;
}
