import { program } from 'commander';
import { runProgram } from '../runProgram';

await runProgram(() => program.name('npm run operator --').parseAsync());
