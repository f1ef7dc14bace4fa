import { shiftDate, shuffled, type LocalDate } from '@certspar/core';
import type { Context } from '../../context';
import {
  listDailyPicks,
  offerDailyPicks,
  type DailyPick,
} from '../../db/queries/practice/dailyQuestions';
import type { BankEntry } from '../bankIndex';

/** A question comes round again no sooner than this, if the bank has others. */
const REST_DAYS = 60;

interface Days {
  from: LocalDate;
  count: number;
}

/** A certification's Daily Questions for these days. The first to ask about a day fixes it for all. */
export async function pickDailyQuestions(
  { db, random }: Context,
  certId: string,
  pool: () => readonly BankEntry[],
  { from, count }: Days,
): Promise<DailyPick[]> {
  const to = shiftDate(from, count - 1);
  const standing = await listDailyPicks(db, certId, from, to);
  if (standing.length === count) return standing;

  const recent = await listDailyPicks(db, certId, shiftDate(from, -REST_DAYS), to);
  const lastTurns = new Map(recent.map(({ questionId }, turn) => [questionId, turn]));
  const lastTurn = ({ id }: BankEntry) => lastTurns.get(id) ?? -1;
  // A short question suits the compact view that a reminder opens.
  const inLine = shuffled(pool(), random).sort(
    (a, b) => lastTurn(a) - lastTurn(b) || Number(b.short) - Number(a.short),
  );
  const offers = Array.from({ length: count }, (_, day) => shiftDate(from, day))
    .filter((date) => !standing.some((pick) => pick.date === date))
    .flatMap((date, turn) => {
      const entry = inLine[turn];
      return entry ? [{ date, questionId: entry.id }] : [];
    });
  if (offers.length === 0) return standing;
  await offerDailyPicks(db, certId, offers);
  return listDailyPicks(db, certId, from, to);
}
