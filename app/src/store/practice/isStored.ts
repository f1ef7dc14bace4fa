/**
 * Makes a change to a persisted store at once, and tells later whether the device stored it. On a
 * full device the change lives on in memory, from where it still syncs.
 */
export async function isStored(change: () => unknown): Promise<boolean> {
  try {
    await change();
    return true;
  } catch {
    return false;
  }
}
