import { usePackStore } from './practice/usePackStore';
import { useStudyStore } from './practice/useStudyStore';
import { useTrialStore } from './practice/useTrialStore';

/** Reads what the device holds of a learner's studying, before the first screen shows. */
export async function restoreStudyStores(): Promise<void> {
  await Promise.all(
    [useStudyStore, usePackStore, useTrialStore].map((store) => store.persist.rehydrate()),
  );
}
