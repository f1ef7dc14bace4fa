import { isStored } from './practice/isStored';
import { keepPack, usePackStore } from './practice/usePackStore';
import { useStudyStore } from './practice/useStudyStore';

/** Wipes all that the device holds of a deleted account's studying. */
export async function forgetStudyData(userId: string): Promise<void> {
  const { [userId]: forgotten, ...records } = useStudyStore.getState().records;
  await isStored(() => useStudyStore.setState({ records }));
  if (usePackStore.getState().pack?.ownerId === userId) await keepPack(null);
}
