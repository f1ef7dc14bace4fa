import { runProgram } from '../src/runProgram';
import { createScratchDatabase } from './databases';

/** Stops the run with one plain line, instead of a failure in every file, if PostgreSQL is away. */
export default function requireDatabase() {
  return runProgram(async () => {
    const database = await createScratchDatabase();
    await database.drop();
  });
}
