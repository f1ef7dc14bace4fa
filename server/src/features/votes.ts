import { removeVotedOutJob } from '../jobs/removeVotedOut';
import { operatorQuestionRoutes } from '../routes/operatorQuestions';
import { voteRoutes } from '../routes/votes';
import type { Feature } from './feature';

export const votes: Feature = {
  routes: [voteRoutes, operatorQuestionRoutes],
  jobs: [removeVotedOutJob],
};
