import { Command, CommanderError } from 'commander';
import { Refusal, SetupError } from '../errors';
import type { Environment } from '../settings';
import { generationCommands } from './commands/generation';
import { harmless } from './terminal';
import { createTools } from './tools';

interface Output {
  writeOut(text: string): void;
  writeErr(text: string): void;
}

/** Runs one command line, and returns its exit code. */
export async function runOperator(args: string[], environment: Environment, output: Output) {
  const program = new Command('npm run operator --')
    .description(
      'Looks after a Certspar database: the one in DATABASE_URL, or else the local development one.',
    )
    .configureOutput(output)
    .showHelpAfterError('Add --help to see how this command is used.')
    .exitOverride();
  const tools = createTools(environment, output.writeOut);
  const questions = program
    .command('questions')
    .description('generate, check and review questions');
  generationCommands(questions, tools);
  // Checking a file needs no database, so it does not wait for that code to load.
  if (args.slice(0, 2).join(' ') !== 'questions check') {
    const { COMMANDS, QUESTION_COMMANDS } = await import('./commands/onDatabase');
    for (const addCommands of COMMANDS) addCommands(program, tools);
    for (const addCommands of QUESTION_COMMANDS) addCommands(questions, tools);
  }

  try {
    await program.parseAsync(args, { from: 'user' });
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode;
    if (!(error instanceof Refusal || error instanceof SetupError)) throw error;
    // A message may quote the file that it refuses.
    output.writeErr(`${harmless(error.message)}\n`);
    return 1;
  }
}
