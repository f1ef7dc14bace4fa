import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { runExpo } from '../expo';

export const PREVIEW_FOLDER = fileURLToPath(new URL('../../../app/dist', import.meta.url));

/** Built into the bundle and replaced as it is served, so that one build suits any server. */
export const API_URL_MARK = 'http://api.invalid';

/** Builds the dev app for the browser, as tests and benchmarks run it. */
export async function exportPreview(): Promise<void> {
  // Metro's cache remembers the address that it last built in, so this build has its own.
  const cache = join(tmpdir(), 'certspar-preview');
  await mkdir(cache, { recursive: true });
  const expo = runExpo(
    ['export', '--platform', 'web', '--no-minify'],
    { EXPO_PUBLIC_API_URL: API_URL_MARK, TMPDIR: cache },
    ['ignore', 'ignore', 'inherit'],
  );
  const [code] = await once(expo, 'exit');
  if (code !== 0) throw new Error('The browser build of the app failed.');
}
