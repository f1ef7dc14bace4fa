// A sign-out takes effect here at once. Its token is kept until the server has ended the session too.
import { appParts } from '../config/parts';
import { revokeSession } from './account';
import { isPassingFault } from './http';

const KEY = 'certspar.sign-outs';
/** Keeps the value within the 2 kB that every keychain takes. */
const MOST_KEPT = 10;

let lastEdit = Promise.resolve();

async function readUnsent(): Promise<string[]> {
  return (await appParts().tokenStore.read(KEY))?.split(' ') ?? [];
}

function editUnsent(edit: (tokens: string[]) => string[]): Promise<void> {
  async function apply() {
    const { tokenStore } = appParts();
    const tokens = edit(await readUnsent()).slice(-MOST_KEPT);
    await (tokens.length > 0 ? tokenStore.write(KEY, tokens.join(' ')) : tokenStore.clear(KEY));
  }
  // A token that cannot be kept is still sent once.
  return (lastEdit = lastEdit.then(apply).catch(() => {}));
}

async function send(refreshToken: string): Promise<void> {
  const mustRepeat = await revokeSession(refreshToken).then(() => false, isPassingFault);
  if (!mustRepeat) await editUnsent((tokens) => tokens.filter((other) => other !== refreshToken));
}

/** Waits for the device, but not for the server. */
export async function queueSignOut(refreshToken: string): Promise<void> {
  await editUnsent((tokens) => [...tokens, refreshToken]);
  void send(refreshToken);
}

export async function sendSignOuts(): Promise<void> {
  const tokens = await readUnsent().catch(() => []);
  await Promise.all(tokens.map(send));
}
