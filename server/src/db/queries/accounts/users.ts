import type { Insertable, Updateable } from 'kysely';
import type { Db } from '../../connection';
import type { AccountTables, Learner } from '../../tables/accounts';

export type NewUser = Insertable<AccountTables['users']>;
type SocialIdentity = AccountTables['socialIdentities'];

/** Creates the user, or returns the one who already has this address. */
export function insertUser(db: Db, user: NewUser): Promise<Learner> {
  return db
    .insertInto('users')
    .values(user)
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email: user.email ?? null }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function findUser(db: Db, id: string): Promise<Learner | undefined> {
  return db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();
}

export function updateUser(db: Db, id: string, change: Updateable<AccountTables['users']>) {
  return db.updateTable('users').set(change).where('id', '=', id).returningAll().executeTakeFirst();
}

/** Until the transaction ends, nothing else can change the user or add a row that names them. */
export function lockUser(transaction: Db, id: string): Promise<Learner | undefined> {
  return transaction
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirst();
}

export async function deleteUser(db: Db, id: string): Promise<void> {
  await db.deleteFrom('users').where('id', '=', id).execute();
}

export function findUserByIdentity(db: Db, { issuer, subject }: Omit<SocialIdentity, 'userId'>) {
  return db
    .selectFrom('socialIdentities')
    .innerJoin('users', 'users.id', 'socialIdentities.userId')
    .selectAll('users')
    .where('issuer', '=', issuer)
    .where('subject', '=', subject)
    .executeTakeFirst();
}

export async function insertIdentity(db: Db, identity: SocialIdentity): Promise<void> {
  await db.insertInto('socialIdentities').values(identity).execute();
}
