import { addBattleEvents } from '../realtime/battleEvents';
import { battleRoutes } from '../routes/battles/battles';
import { pruneBattleLeftovers } from '../services/battles/leftovers';
import type { Feature } from './feature';

export const battles: Feature = {
  routes: [battleRoutes],
  jobs: [{ name: 'prune_battle_leftovers', schedule: 'hourly', run: pruneBattleLeftovers }],
  realtime: addBattleEvents,
};
