import type { Db } from '../connection';

export async function countPracticeQuestions(db: Db, certId: string): Promise<number> {
  const bank = await db
    .selectFrom('banks')
    .select('practiceCount')
    .where('certId', '=', certId)
    .executeTakeFirst();
  return bank?.practiceCount ?? 0;
}
