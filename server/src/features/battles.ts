import { pruneBattleLeftoversJob } from '../jobs/pruneBattleLeftovers';
import { addBattleEvents } from '../realtime/battleEvents';
import { battleRoutes } from '../routes/battles';
import type { Feature } from './feature';

export const battles: Feature = {
  routes: [battleRoutes],
  jobs: [pruneBattleLeftoversJob],
  realtime: addBattleEvents,
};
