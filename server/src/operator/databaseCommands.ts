import { catalogCommands } from './catalogCommands';
import { jobCommands } from './jobCommands';
import { reportCommands } from './reportCommands';
import { roleCommands } from './roleCommands';
import { scrutinyCommands } from './scrutinyCommands';
import type { Commands } from './tools';

export const COMMANDS: Commands[] = [catalogCommands, reportCommands, roleCommands, jobCommands];

/** These are handed the `questions` group. */
export const QUESTION_COMMANDS: Commands[] = [scrutinyCommands];
