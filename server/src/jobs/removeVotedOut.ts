import { removeVotedOutQuestions } from '../services/votes/removal';
import type { Job } from './job';

export const removeVotedOutJob: Job = {
  name: 'remove_voted_out',
  schedule: 'weekly',
  run: removeVotedOutQuestions,
};
