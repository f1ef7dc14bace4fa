import { certIdSchema, generationOrderSchema, type GenerationReport } from '@certspar/core';
import { z } from 'zod';
import { checkQuestionFile } from '../../services/generation/checkFile';
import type { Terminal } from '../terminal';
import { parsedBy, type Commands } from '../tools';

const countSchema = z.coerce.number().pipe(generationOrderSchema.shape.count.unwrap());

function printReport({ print, printFields, printTable }: Terminal, report: GenerationReport) {
  printTable(
    report.coverage,
    {
      Coverage: (row) => row.section ?? row.certId,
      Questions: (row) => row.questions,
      'Topics covered': (row) => `${row.topicsCovered} of ${row.topics}`,
    },
    'No bank has questions yet.',
  );
  print();
  printFields({
    Published: report.published,
    Rejected: report.rejected,
    'Held by the length quota': report.held,
    'Awaiting a check': report.unchecked,
    Yield: report.yield === null ? null : `${(report.yield * 100).toFixed(1)}%`,
  });
  print();
  printTable(
    report.rejections,
    { 'Rejected from': (row) => row.kind, Reason: (row) => row.reason, Count: (row) => row.count },
    'Nothing has been rejected.',
  );
  print();
  printTable(
    report.usage,
    {
      Task: (row) => row.task,
      Calls: (row) => row.calls,
      Today: (row) => row.callsToday,
      Failures: (row) => row.failures,
      'Tokens in': (row) => row.inputTokens,
      'Tokens out': (row) => row.outputTokens,
    },
    'The model has not been called.',
  );
}

export const generationCommands: Commands = (questions, tools) => {
  const { print, readBytes, withData } = tools;
  const defaults = generationOrderSchema.parse({});

  questions
    .command('generate')
    .description('have the running servers write more questions, and show their progress')
    .argument('<certId>', 'the certification', parsedBy(certIdSchema))
    .option('--count <number>', 'how many to add', parsedBy(countSchema), defaults.count)
    .action(async (certId: string, { count }: { count: number }) => {
      const { generateWithProgress } = await import('./fillProgress');
      print(await withData((context) => generateWithProgress(context, certId, count)));
    });

  questions
    .command('report')
    .description('show coverage, yield, rejections by reason and tokens used')
    .argument('[certId]', 'one certification, section by section', parsedBy(certIdSchema))
    .action(async (certId?: string) => {
      const { reportGeneration } = await import('../../services/banks/oversight');
      printReport(tools, await withData(({ db }) => reportGeneration(db, certId)));
    });

  questions
    .command('check')
    .description('hold a file to the item rules, duplicate test and length quota, with no database')
    .argument('<file>', 'JSON Lines of { id, stem, choices, correctIndex, explanation? }')
    .action(async (file: string) => {
      const text = new TextDecoder().decode(await readBytes(file));
      for (const result of checkQuestionFile(text)) print(JSON.stringify(result));
    });
};
