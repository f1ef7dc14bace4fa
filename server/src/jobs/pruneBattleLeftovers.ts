import { pruneBattleLeftovers } from '../services/battles/leftovers';
import type { Job } from './job';

export const pruneBattleLeftoversJob: Job = {
  name: 'prune_battle_leftovers',
  schedule: 'hourly',
  run: pruneBattleLeftovers,
};
