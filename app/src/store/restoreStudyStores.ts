/** Reads what the device holds of a learner's studying, before the first screen shows. */
export async function restoreStudyStores(): Promise<void> {}
