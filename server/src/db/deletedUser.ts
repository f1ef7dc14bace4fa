import pg from 'pg';

const FOREIGN_KEY_VIOLATION = '23503';

/** True for a write that lost a race with the deletion of an account that it names. */
export function namesDeletedUser(error: unknown): boolean {
  if (!(error instanceof pg.DatabaseError) || error.code !== FOREIGN_KEY_VIOLATION) return false;
  return error.detail?.endsWith('is not present in table "users".') ?? false;
}
