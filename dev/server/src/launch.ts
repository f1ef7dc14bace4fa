import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { SetupError } from '@certspar/server/errors';
import { closeOnSignal, runProgram } from '@certspar/server/runProgram';
import getPort, { portNumbers } from 'get-port';
import { announceLetter, announceServer } from './announce';
import { runExpo } from './expo';
import { startDevServer } from './startDevServer';

function lanAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal);
  if (!found) throw new SetupError('--lan needs a network that this machine and the phone share.');
  return found.address;
}

/** Waits for Expo and has it build the browser's bundle, so that the printed address opens at once. */
async function warmUp(appUrl: string): Promise<void> {
  let page: Response | undefined;
  while (!(page = await fetch(appUrl).catch(() => undefined))) await sleep(250);
  const script = (await page.text()).match(/<script src="([^"]+)"/)?.[1];
  if (script) await (await fetch(new URL(script, appUrl))).arrayBuffer();
}

await runProgram(async () => {
  const onLan = process.argv.includes('--lan');
  const publicHost = onLan ? lanAddress() : '127.0.0.1';
  const appPort = await getPort({ port: portNumbers(8081, 8099) });
  const appUrl = `http://localhost:${appPort}`;

  const server = await startDevServer(
    {
      ...process.env,
      HOST: onLan ? '0.0.0.0' : '127.0.0.1',
      CORS_ORIGINS: `${appUrl},http://${publicHost}:${appPort}`,
    },
    { publicHost, onLetter: announceLetter },
  );
  const expo = runExpo(
    ['start', onLan ? '--lan' : '--localhost', '--port', String(appPort)],
    { EXPO_PUBLIC_API_URL: server.url },
    ['ignore', 'ignore', 'inherit'],
  );
  const stopped = once(expo, 'exit').then(async ([code]) => {
    await server.close();
    process.exit(code ?? 0);
  });
  closeOnSignal(() => {
    expo.kill();
    return stopped;
  });

  console.log('Building the app. The first time takes about a minute.');
  await warmUp(appUrl);
  console.log(`\nCertspar is ready. Open ${appUrl} in Chromium.`);
  if (onLan) console.log(`On a phone with Expo Go, open exp://${publicHost}:${appPort}`);
  announceServer(server.url);
});
