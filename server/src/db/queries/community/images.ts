import { sql, type Insertable, type RawBuilder } from 'kysely';
import type { Db } from '../../connection';
import type { CommunityTables } from '../../tables/community';

export const IMAGES_PATH = '/v1/images';

export const imageUrlOf = (imageId: RawBuilder<unknown>) =>
  sql`${sql.lit(`${IMAGES_PATH}/`)} || ${imageId}`;

export async function insertImage(db: Db, image: Insertable<CommunityTables['images']>) {
  const { id } = await db
    .insertInto('images')
    .values(image)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** False unless the image is this user's own and still unused. */
export async function attachUpload(
  db: Db,
  { imageId, userId, postId }: { imageId: string; userId: string; postId: string },
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('images')
    .set({ kind: 'post', postId })
    .where('id', '=', imageId)
    .where('userId', '=', userId)
    .where('kind', '=', 'upload')
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export function findImageInUse(db: Db, id: string) {
  return db
    .selectFrom('images')
    .leftJoin('posts', 'posts.id', 'images.postId')
    .select(['jpeg', 'posts.userId as authorId', 'hidden'])
    .where('images.id', '=', id)
    .where('kind', '<>', 'upload')
    .executeTakeFirst();
}

export async function deleteOtherAvatars(db: Db, userId: string, keptId: string | null) {
  await db
    .deleteFrom('images')
    .where('userId', '=', userId)
    .where('kind', '=', 'avatar')
    .where('id', 'is distinct from', keptId)
    .execute();
}

export async function deleteStaleUploads(db: Db): Promise<void> {
  await sql`
    delete from images where kind = 'upload' and created_at < now() - interval '1 hour'`.execute(
    db,
  );
}
