import type { Db } from '@certspar/server/db/connection';
import { insertUser } from '@certspar/server/db/queries/accounts/users';
import { CERT_ID } from '@certspar/server/test/learners';

export const TEST_LOGINS = [
  { label: 'Free', email: 'free@certspar.test', displayName: 'Mika', plan: 'free' },
  { label: 'Lite', email: 'lite@certspar.test', displayName: 'Tobren', plan: 'lite' },
  { label: 'Standard', email: 'standard@certspar.test', displayName: 'Keziah', plan: 'standard' },
  { label: 'Operator', email: 'operator@certspar.test', displayName: 'Oduya', plan: 'standard' },
] as const;

/** Makes the test logins once. Whatever they have done since is left as it is. */
export async function seedTestLogins(db: Db): Promise<void> {
  for (const { label, ...login } of TEST_LOGINS) {
    await insertUser(db, {
      ...login,
      authId: crypto.randomUUID(),
      role: label === 'Operator' ? 'operator' : 'learner',
      planInterval: login.plan === 'free' ? null : 'month',
      targetCertId: CERT_ID,
    });
  }
}
