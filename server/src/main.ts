import { createServer } from './createServer';
import { releaseParts } from './releaseParts';
import { closeOnSignal, runProgram } from './runProgram';

await runProgram(async () => {
  const server = await createServer(releaseParts(process.env));
  closeOnSignal(server.close);
  await server.listen();
});
