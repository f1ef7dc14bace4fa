import { operatorQuestionRoutes } from '../routes/votes/operatorQuestions';
import { voteRoutes } from '../routes/votes/votes';
import { removeVotedOutQuestions } from '../services/votes/removal';
import { recountSuspectKeys } from '../services/votes/scrutiny';
import type { Feature } from './feature';

export const votes: Feature = {
  routes: [voteRoutes, operatorQuestionRoutes],
  jobs: [
    { name: 'remove_voted_out', schedule: 'weekly', run: removeVotedOutQuestions },
    { name: 'recount_suspect_keys', schedule: 'hourly', run: recountSuspectKeys },
  ],
};
