import { PHOTO_SIDE, type UploadedImage, type User } from '@certspar/core';
import type { ResizeOptions } from 'sharp';
import type { DataContext } from '../../context';
import type { Db } from '../../db/connection';
import {
  deleteOtherAvatars,
  deleteStaleUploads,
  findImageInUse,
  IMAGES_PATH,
  insertImage,
} from '../../db/queries/community/images';
import { isBlockedBy } from '../../db/queries/community/people';
import { updateUser } from '../../db/queries/accounts/users';
import type { Learner } from '../../db/tables/accounts';
import { found, notFound } from '../../errors';
import { describeUser } from '../accounts/profile';
import { reencode } from './reencode';
import { writeAs } from './writeAs';

const POST_SIZE: ResizeOptions = {
  width: PHOTO_SIDE,
  height: PHOTO_SIDE,
  fit: 'inside',
  withoutEnlargement: true,
};
const AVATAR_SIZE: ResizeOptions = { width: 320, height: 320, fit: 'cover' };

export async function saveUpload(db: Db, userId: string, upload: Buffer): Promise<UploadedImage> {
  const image = await reencode(upload, POST_SIZE);
  const imageId = await writeAs(db, userId, (transaction) =>
    insertImage(transaction, { ...image, userId, kind: 'upload' }),
  );
  return { imageId };
}

/** Replaces the avatar, or with null removes it. The old one is erased. */
export async function changeAvatar(
  context: DataContext,
  userId: string,
  upload: Buffer | null,
): Promise<User> {
  const image = upload && (await reencode(upload, AVATAR_SIZE));
  const changed = await writeAs(context.db, userId, async (transaction) => {
    const id = image && (await insertImage(transaction, { ...image, userId, kind: 'avatar' }));
    // This update makes parallel changes take turns, so the last one erases all the others.
    const user = await updateUser(transaction, userId, { avatarUrl: id && `${IMAGES_PATH}/${id}` });
    await deleteOtherAvatars(transaction, userId, id);
    return found(user, 'account');
  });
  return describeUser(context, changed);
}

/** An image view sends no token, so the unguessable address is what admits a guest. */
export async function readImage(db: Db, caller: Learner | null, id: string): Promise<Buffer> {
  const { jpeg, authorId, hidden } = found(await findImageInUse(db, id), 'image');
  if (authorId === null || authorId === caller?.id || caller?.role === 'operator') return jpeg;
  if (hidden || (caller && (await isBlockedBy(db, authorId, caller.id)))) throw notFound('image');
  return jpeg;
}

/** Erases photos that were uploaded for a post that never came. */
export const pruneUploads = ({ db }: DataContext) => deleteStaleUploads(db);
