import { catalogCommands } from './catalog';
import { jobCommands } from './jobs';
import { reportCommands } from './reports';
import { roleCommands } from './roles';
import { scrutinyCommands } from './scrutiny';
import type { Commands } from '../tools';

export const COMMANDS: Commands[] = [catalogCommands, reportCommands, roleCommands, jobCommands];

/** These are handed the `questions` group. */
export const QUESTION_COMMANDS: Commands[] = [scrutinyCommands];
