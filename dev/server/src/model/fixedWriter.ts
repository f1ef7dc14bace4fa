import type { DefineBrief, SolveBrief, WriteBrief } from '@certspar/server/ai/briefs';
import { toItem } from '@certspar/server/ai/tasks/writeQuestions';
import { readBankFile, type BankFile } from './bankFiles';

type BankQuestion = BankFile['questions'][number];

/** Answers the pipeline's prompts from the bank files, in the shapes that a model would. */
export class FixedWriter {
  /** Calls run side by side, so a prompt's existing stems do not yet hold all that were given. */
  private readonly given = new Set<string>();

  /** For each assignment, an unused question on its topic, or else the nearest that is left. */
  async questions({ certification, assignments, existingStems }: WriteBrief) {
    const { questions } = await readBankFile(certification.id);
    const nameOf = ({ stem }: BankQuestion) => `${certification.id} ${stem}`;
    const unpublished = questions.filter((question) => {
      const { stem } = toItem(question);
      return !existingStems.some((beginning) => stem.startsWith(beginning));
    });
    return assignments.flatMap(({ section, topic }) => {
      const unused = unpublished.filter((question) => !this.given.has(nameOf(question)));
      const inSection = unused.filter((question) => question.section === section);
      const chosen = inSection.find((one) => one.topic === topic) ?? inSection[0] ?? unused[0];
      if (chosen) this.given.add(nameOf(chosen));
      return chosen ?? [];
    });
  }

  /** No solving happens here: the key is looked up. */
  async solutions({ certification, questions }: SolveBrief) {
    const items = (await readBankFile(certification.id)).questions.map(toItem);
    return questions.map(({ number, stem, choices }) => {
      const key = items.find((item) => item.stem === stem)?.choices[0];
      return { number, working: 'Looked up.', verdicts: choices.map((choice) => choice === key) };
    });
  }

  async terms({ certification, existingTerms }: DefineBrief) {
    const { glossary } = await readBankFile(certification.id);
    return glossary.filter(({ term }) => !existingTerms.includes(term));
  }
}
