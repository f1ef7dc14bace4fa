import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { InvalidArgumentError, type Command } from 'commander';
import type { z } from 'zod';
import type { DataContext } from '../context';
import { SetupError } from '../errors';
import type { Environment } from '../settings';
import { createTerminal } from './terminal';

export function createTools(environment: Environment, write: (text: string) => void) {
  /** Works on a file that the operator named, and says plainly what went wrong with it. */
  async function withFile<Result>(file: string, work: (path: string) => Promise<Result>) {
    try {
      // npm runs a script from the project's root, wherever the command was typed.
      return await work(resolve(environment.INIT_CWD ?? '.', file));
    } catch (cause) {
      throw new SetupError(`Cannot use ${file}: ${(cause as Error).message}`, { cause });
    }
  }

  /** Opens the database for one piece of work. A command that needs none never loads its driver. */
  async function withData<Result>(work: (context: DataContext) => Promise<Result>) {
    const { withDatabase } = await import('./database');
    return withDatabase(environment, work);
  }

  const readBytes = (file: string) => withFile(file, (path) => readFile(path));
  return { ...createTerminal(write), withData, withFile, readBytes };
}

type Tools = ReturnType<typeof createTools>;

/** Adds one subject's commands to the program, or to a group such as `questions`. */
export type Commands = (parent: Command, tools: Tools) => void;

/** Reads an argument or option with the schema that the routes use for it. */
export function parsedBy<Value>(schema: z.ZodType<Value>): (text: string) => Value {
  return (text) => {
    const result = schema.safeParse(text);
    if (result.success) return result.data;
    throw new InvalidArgumentError(result.error.issues.map(({ message }) => message).join(' '));
  };
}
