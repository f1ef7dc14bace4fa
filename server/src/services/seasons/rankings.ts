import {
  DELETED_USER_NAME,
  deviationScore,
  seasonAt,
  seasonBefore,
  withRanks,
  type Rankings,
  type SeasonChoice,
} from '@certspar/core';
import type { DataContext } from '../../context';
import { findSeasonTable } from '../../db/queries/seasons/rankings';
import type { Learner } from '../../db/tables/accounts';
import { found } from '../../errors';

export async function readRankings(
  { db, clock }: DataContext,
  learner: Learner,
  certId: string,
  choice: SeasonChoice,
): Promise<Rankings> {
  const season = choice === 'current' ? seasonAt(clock.now()) : seasonBefore(clock.now());
  const table = found(
    await findSeasonTable(db, { certId, isoWeek: season.isoWeek }, learner.id),
    'certification',
  );

  const { certName, players, top, own, ahead, history } = table;
  const items = withRanks(
    top.map((entry) => ({ ...entry, displayName: entry.displayName ?? DELETED_USER_NAME })),
  );
  const me = own && {
    ...own,
    userId: learner.id,
    displayName: learner.displayName,
    avatarUrl: learner.avatarUrl,
    rank: ahead + 1,
    deviation: deviationScore(own.rating, table),
  };
  return { certName, season, players, items, me, history };
}
