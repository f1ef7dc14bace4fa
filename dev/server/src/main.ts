import { closeOnSignal, runProgram } from '@certspar/server/runProgram';
import { announceLetter, announceServer } from './announce';
import { startDevServer } from './startDevServer';

await runProgram(async () => {
  const server = await startDevServer(process.env, { onLetter: announceLetter });
  closeOnSignal(server.close);
  console.log(`The Certspar dev server is at ${server.url}`);
  announceServer(server.url);
});
