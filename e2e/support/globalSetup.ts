import { exportPreview } from '@certspar/dev-server/preview/exportPreview';
import { findChromium } from '@certspar/dev-server/preview/findChromium';
import { runProgram } from '@certspar/server/runProgram';
import requireDatabase from '@certspar/server/test/requireDatabase';

export default async function globalSetup() {
  await requireDatabase();
  await runProgram(async () => findChromium());
  // REUSE_PREVIEW=1 skips the build while only tests or the server have changed.
  if (!process.env.REUSE_PREVIEW) await exportPreview();
}
