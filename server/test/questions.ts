import { randomUUID } from 'node:crypto';
import type { Question } from '@certspar/core';
import type { Insertable } from 'kysely';
import type { Db } from '../src/db/connection';
import { findQuestions } from '../src/db/queries/questions/questions';
import type { QuestionTables } from '../src/db/tables/questions';
import { requireSyllabus } from '../src/services/catalog/lookup';

/** Puts numbered questions straight into a bank, dealt over its sections in turn. */
export async function seedQuestions(
  db: Db,
  certId: string,
  count: number,
  fields: Partial<Insertable<QuestionTables['questions']>> = {},
): Promise<Question[]> {
  const { sections, syllabusVersion } = await requireSyllabus(db, certId);
  const rounds = Array.from({ length: Math.ceil(count / sections.length) }, () => sections);
  const rows = rounds
    .flat()
    .slice(0, count)
    .map((section, number) => {
      const id = randomUUID();
      const correctIndex = number % 4;
      const positions = [0, 1, 2, 3];
      return {
        id,
        certId,
        sectionId: section.id,
        topic: section.topics[0] ?? section.name,
        stem: `Sample question ${id.slice(0, 8)}?`,
        choices: positions.map((at) => (at === correctIndex ? 'Right' : `Wrong ${at}`)),
        correctIndex,
        explanation: `Explanation ${id.slice(0, 8)}.`,
        whyWrong: positions.map((at) => (at === correctIndex ? null : `Reason ${at}.`)),
        short: true,
        model: 'test',
        promptVersion: 'test',
        syllabusVersion,
        ...fields,
      };
    });
  for (let from = 0; from < rows.length; from += 1_000) {
    await db
      .insertInto('questions')
      .values(rows.slice(from, from + 1_000))
      .execute();
  }
  return findQuestions(
    db,
    rows.map(({ id }) => id),
  );
}
