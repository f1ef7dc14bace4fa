import { eraseDamagedValuesOf } from '../../services/deviceStorage';
import { keepPack, usePackStore } from './usePackStore';
import { eraseRecord } from './useStudyStore';

/** Wipes all that the device holds of a deleted account's studying. */
export async function forgetStudyData(userId: string): Promise<void> {
  await eraseRecord(userId);
  if (usePackStore.getState().pack?.ownerId === userId) await keepPack(null);
  await eraseDamagedValuesOf(userId);
}
