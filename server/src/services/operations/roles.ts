import type { RoleChange } from '@certspar/core';
import type { DataContext } from '../../context';
import { findOperators, updateRole } from '../../db/queries/operations/roles';
import { Refusal } from '../../errors';

export async function listOperators({ db }: DataContext) {
  return { items: await findOperators(db) };
}

/** Takes effect at the account's next request, since each one reads the role afresh. */
export async function changeRole({ db }: DataContext, change: RoleChange) {
  const account = await updateRole(db, change);
  if (account) return account;
  throw new Refusal(404, 'not_found', 'No account has that address. Its owner must sign up first.');
}
