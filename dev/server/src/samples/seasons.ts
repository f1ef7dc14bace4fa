import {
  seasonAt,
  seasonBefore,
  seededRandom,
  shuffled,
  type Random,
  type Season,
} from '@certspar/core';
import type { Context } from '@certspar/server/context';
import type { Db } from '@certspar/server/db/connection';
import { takeTurn } from '@certspar/server/db/queries/locks';
import type { Learner } from '@certspar/server/db/tables/accounts';
import { rateBattles } from '@certspar/server/services/seasons/ratings';
import { CERT_ID } from '@certspar/server/test/learners';
import { TEST_LOGINS } from '../testLogins';

const BATTLES_A_SEASON = {
  [CERT_ID]: 170,
  'aws-clf': 60,
  'comptia-network-plus': 60,
  'aws-saa': 50,
  'cisco-ccna': 40,
  'microsoft-az-900': 40,
};

/** Random pairings in which the player who is earlier in `byStrength` usually wins. */
function inventBattles(byStrength: string[], count: number, random: Random) {
  const players = byStrength.map((id, place) => ({ id, strength: -place / byStrength.length }));
  return Array.from({ length: count }).flatMap(() => {
    const [one, other] = shuffled(players, random);
    if (!one || !other) return [];
    const winner = random() < 0.5 + 0.6 * (one.strength - other.strength) ? one : other;
    return { playerIds: [one.id, other.id] as const, winnerId: winner.id };
  });
}

/** Spreads battles over the part of a season that has passed, unless it has players already. */
async function fillSeason(
  transaction: Db,
  { certId, season, now }: { certId: string; season: Season; now: Date },
  battles: ReturnType<typeof inventBattles>,
): Promise<void> {
  await takeTurn(transaction, `sample season ${certId} ${season.isoWeek}`);
  const anyPlayer = await transaction
    .selectFrom('rankEntries')
    .select('id')
    .where('certId', '=', certId)
    .where('isoWeek', '=', season.isoWeek)
    .limit(1)
    .executeTakeFirst();
  if (anyPlayer) return;

  const start = Date.parse(season.startsAt);
  const gapMs = (Math.min(now.getTime(), Date.parse(season.endsAt)) - start) / battles.length;
  for (const [index, battle] of battles.entries()) {
    const startedAt = new Date(start + index * gapMs);
    await rateBattles(transaction, [
      { ...battle, battleId: crypto.randomUUID(), certId, startedAt },
    ]);
  }
}

/** A running and a finished season in a few popular certifications. */
export async function seedSeasons({ db, clock }: Context, learners: Learner[]): Promise<void> {
  const emails = TEST_LOGINS.map(({ email }) => email);
  const testLogins = await db
    .selectFrom('users')
    .select('id')
    .where('email', 'in', emails)
    .orderBy('email')
    .execute();
  const now = clock.now();

  for (const [certId, count] of Object.entries(BATTLES_A_SEASON)) {
    const filling = [seasonBefore(now), seasonAt(now)].map((season) => {
      const random = seededRandom(Date.parse(season.startsAt) + certId.length);
      const field = shuffled<{ id: string }>(learners, random);
      // The test logins do well, and still have someone to catch.
      const byStrength = field.toSpliced(3, 0, ...testLogins).map(({ id }) => id);
      const battles = inventBattles(byStrength, count, random);
      return db
        .transaction()
        .execute((transaction) => fillSeason(transaction, { certId, season, now }, battles));
    });
    await Promise.all(filling);
  }
}
