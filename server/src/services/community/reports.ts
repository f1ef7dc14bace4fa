import {
  REPORTS_TO_HIDE,
  type NewReport,
  type Page,
  type ReportedItem,
  type ReportTarget,
} from '@certspar/core';
import type { DataContext } from '../../context';
import type { Db } from '../../db/connection';
import { setPostHidden } from '../../db/queries/community/posts';
import {
  countOpenReporters,
  dismissReports,
  findOpenReport,
  insertReport,
  selectReportedItems,
} from '../../db/queries/community/reports';
import { found, invalidInput } from '../../errors';
import { readPage } from '../paging';
import { ITEM_KINDS } from './items';
import { writeAs } from './writeAs';

export async function reportItem(
  { db, bus, clock }: DataContext,
  reporterId: string,
  report: NewReport,
): Promise<void> {
  const { targetType, targetId } = report;
  const kind = ITEM_KINDS[targetType];
  const isNowHidden = await writeAs(db, reporterId, async (transaction) => {
    const authorId = found(await kind.lock(transaction, reporterId, targetId), targetType);
    if (authorId === reporterId) throw invalidInput(`You can't report your own ${targetType}.`);
    await insertReport(transaction, { ...report, reporterId, createdAt: clock.now() });
    const hides =
      targetType === 'post' && (await countOpenReporters(transaction, targetId)) >= REPORTS_TO_HIDE;
    if (hides) await setPostHidden(transaction, targetId, true);
    return hides;
  });
  if (isNowHidden) await kind.announceGone?.(bus, targetId);
}

/** The review queue, the longest waiting first. */
export function listReportedItems(db: Db, cursor?: number): Promise<Page<ReportedItem>> {
  return readPage(
    (limit) => selectReportedItems(db, { cursor, limit }),
    (item) => item.position,
  );
}

/** Dismisses the item's reports for good, and shows it again if they had hidden it. */
export function restoreReportedItem({ db }: DataContext, targetId: string): Promise<ReportTarget> {
  return db.transaction().execute(async (transaction) => {
    const target = found(await findOpenReport(transaction, targetId), 'reported item');
    if (target.targetType === 'post') await setPostHidden(transaction, targetId, false);
    await dismissReports(transaction, targetId);
    return target;
  });
}

export async function removeReportedItem(
  { db, bus }: DataContext,
  targetId: string,
): Promise<ReportTarget> {
  const target = found(await findOpenReport(db, targetId), 'reported item');
  const kind = ITEM_KINDS[target.targetType];
  await db.transaction().execute((transaction) => kind.erase(transaction, targetId));
  await kind.announceGone?.(bus, targetId);
  return target;
}
