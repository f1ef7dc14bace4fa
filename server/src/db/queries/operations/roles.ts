import type { RoleChange } from '@certspar/core';
import { sql } from 'kysely';
import type { Db } from '../../connection';

const COLUMNS = ['id', 'email', 'displayName', 'role'] as const;

export function updateRole(db: Db, { email, role }: RoleChange) {
  return db
    .updateTable('users')
    .set({ role })
    .where('email', '=', email)
    .returning(COLUMNS)
    .executeTakeFirst();
}

export function findOperators(db: Db) {
  return db
    .selectFrom('users')
    .select(COLUMNS)
    .where('role', '=', sql.lit('operator' as const))
    .orderBy('email')
    .execute();
}
