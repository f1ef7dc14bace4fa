import { randomUUID } from 'node:crypto';
import { rateBattles } from '../src/services/seasons/ratings';
import { CERT_ID } from './learners';

/** A ranked battle that starts now and that the first player wins, unless `fields` say otherwise. */
export function rankedBattle(context, [first, second], fields = {}) {
  return {
    battleId: randomUUID(),
    certId: CERT_ID,
    startedAt: context.clock.now(),
    playerIds: [first.id, second.id],
    winnerId: first.id,
    ...fields,
  };
}

/** Rates such a battle in a transaction of its own. */
export async function playRanked(context, players, fields = {}) {
  const battle = rankedBattle(context, players, fields);
  const changes = await context.db.transaction().execute((db) => rateBattles(db, [battle]));
  return changes.get(battle.battleId);
}

export async function rankingsOf(learner, season = 'current', certId = CERT_ID) {
  return (await learner.get(`/v1/certifications/${certId}/rankings?season=${season}`)).body;
}
