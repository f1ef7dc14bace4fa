import {
  certIdSchema,
  idSchema,
  removedQuerySchema,
  SUSPECT_MIN_LEARNERS,
  suspectQuerySchema,
  type QuestionRecord,
  type RemovedQuery,
} from '@certspar/core';
import { removeQuestion, restoreQuestion } from '../../services/votes/removal';
import { describeQuestion, listRemoved, listSuspectKeys } from '../../services/votes/scrutiny';
import type { Terminal } from '../terminal';
import { parsedBy, type Commands } from '../tools';

function printQuestion({ print, printFields, printTable }: Terminal, question: QuestionRecord) {
  const { removal, badVoteReasons } = question;
  const reasons = badVoteReasons.map(({ reason, votes }) => `${reason ?? 'none given'} ${votes}`);
  printFields({
    Certification: question.certId,
    Section: question.sectionName,
    Topic: question.topic,
    Status: removal ? `removed (${removal.cause})` : question.status,
    Votes: `${question.goodVotes} Good, ${question.badVotes} Bad`,
    Reasons: reasons.join(', ') || null,
    Question: question.stem,
    Explanation: question.explanation,
  });
  print();
  printTable([...question.choices.keys()], {
    Key: (index) => (index === question.correctIndex ? '*' : ''),
    'First answers': (index) => question.firstAnswers[index],
    Choice: (index) => question.choices[index],
  });
}

/** Finding doubtful questions, and removing or restoring one. */
export const scrutinyCommands: Commands = (questions, tools) => {
  const { withData, print, printTable, printFields } = tools;
  const listing = (name: string, description: string) =>
    questions
      .command(name)
      .description(description)
      .argument('[certId]', 'only this certification', parsedBy(certIdSchema));
  const commandOnOne = (name: string, description: string) =>
    questions
      .command(name)
      .description(description)
      .argument('<id>', "the question's id", parsedBy(idSchema));

  listing('suspects', 'list questions to which most learners first gave the same wrong choice')
    .option(
      '--min-learners <count>',
      'how many must have answered',
      parsedBy(suspectQuerySchema.shape.minLearners),
      SUSPECT_MIN_LEARNERS,
    )
    .action(async (certId: string | undefined, options: { minLearners: number }) => {
      const query = { certId, ...options };
      const { items } = await withData((context) => listSuspectKeys(context, query));
      for (const suspect of items) {
        printFields({
          Id: `${suspect.id} (${suspect.certId})`,
          Question: suspect.stem,
          Key: suspect.key,
          Chosen: `${suspect.favourite} (by ${suspect.favouredBy} of ${suspect.learners} learners)`,
        });
        print();
      }
      print(`Suspect keys: ${items.length}`);
    });

  listing('removed', 'list removed questions and why, the latest first')
    .option('--cursor <cursor>', 'go on from a page', parsedBy(removedQuerySchema.shape.cursor))
    .action(async (certId: string | undefined, { cursor }: RemovedQuery) => {
      const page = await withData((context) => listRemoved(context, { certId, cursor }));
      printTable(page.items, {
        Id: ({ id }) => id,
        Certification: (question) => question.certId,
        Removed: ({ removedAt }) => new Date(removedAt),
        By: ({ cause }) => cause,
        Good: ({ goodVotes }) => goodVotes,
        Bad: ({ badVotes }) => badVotes,
        Question: ({ stem }) => stem,
      });
      if (page.nextCursor) print(`For more, add --cursor ${page.nextCursor}`);
    });

  commandOnOne('show', 'show a question with its answers and votes').action(async (id: string) => {
    printQuestion(tools, await withData((context) => describeQuestion(context, id)));
  });

  commandOnOne('remove', 'take a question out of use').action(async (id: string) => {
    const { stem } = await withData((context) => removeQuestion(context, id));
    printFields({ Removed: stem });
  });

  commandOnOne('restore', 'put a question back, and overrule its Bad votes so far').action(
    async (id: string) => {
      const { stem } = await withData((context) => restoreQuestion(context, id));
      printFields({ Restored: stem });
    },
  );
};
