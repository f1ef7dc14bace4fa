import type { Db } from '@certspar/server/db/connection';
import { insertUser } from '@certspar/server/db/queries/accounts/users';
import type { Learner } from '@certspar/server/db/tables/accounts';
import { CERT_ID } from '@certspar/server/test/learners';

const NAMES = `PacketWren, Imani V, NorthHop, Daichi K, Saoirse, Lucan P, ByteHeron, Marisol,
  Anselm R, Yevgenia, QuietSubnet, Tariq B, Noor, Halvard, 美咲, Philippa O, Cormac, Zadie L`;

/** Invented people who fill the rankings and the timeline. */
export async function seedSampleLearners(db: Db): Promise<Learner[]> {
  const learners: Learner[] = [];
  for (const [index, displayName] of NAMES.split(/,\s+/).entries()) {
    const email = `sample${index + 1}@certspar.test`;
    const authId = crypto.randomUUID();
    learners.push(await insertUser(db, { authId, email, displayName, targetCertId: CERT_ID }));
  }
  return learners;
}
