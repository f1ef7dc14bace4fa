import { runProgram } from '../runProgram';
import { runOperator } from './program';

process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  // A reader such as `head` may stop listening before the end.
  if (error.code !== 'EPIPE') throw error;
});

await runProgram(async () => {
  process.exitCode = await runOperator(process.argv.slice(2), process.env, {
    writeOut: (text) => process.stdout.write(text),
    writeErr: (text) => process.stderr.write(text),
  });
});
