import { z } from 'zod';
import { boundedText, searchTextSchema } from '../common/schemas';
import { asOneLine, foldForSearch } from '../common/text';
import { certIdSchema, certificationSchema } from './schemas';

/** Every text in the catalog is one line: a wrapped cell's break or a pasted gap reads as a space. */
const line = (max: number) => boundedText(1, max).overwrite(asOneLine);

const PERCENTAGE = 'Use a percentage as a plain number, above 0 and up to 100, or leave it empty.';

const sectionChangeSchema = z.strictObject({
  name: line(200),
  /** What the section was called until now, so that it keeps its questions and history. */
  formerName: line(200).nullish(),
  weight: z.number(PERCENTAGE).min(0.01, PERCENTAGE).max(100, PERCENTAGE).nullish(),
  topics: z.array(line(300)).max(100, 'Give at most 100 topics.').optional(),
});
export type SectionChange = z.infer<typeof sectionChangeSchema>;

function checkSyllabus(sections: SectionChange[], check: z.RefinementCtx): void {
  for (const field of ['name', 'formerName'] as const) {
    const seen = new Set<string>();
    for (const [index, { [field]: name }] of sections.entries()) {
      if (!name) continue;
      if (seen.has(foldForSearch(name))) {
        const message = `"${name}" appears twice in this syllabus.`;
        check.addIssue({ code: 'custom', path: [index, field], message });
      }
      seen.add(foldForSearch(name));
    }
  }
  if (sections.length > 0 && sections.every(({ weight }) => weight && weight < 1)) {
    const message = 'These weights look like fractions. Write 24 or 24%, not 0.24.';
    check.addIssue({ code: 'custom', path: [0, 'weight'], message });
  }
}

/** What an operator writes about a certification. Whatever it leaves out stays as it is. */
export const catalogChangeSchema = z.strictObject({
  id: certIdSchema,
  name: line(200).exactOptional(),
  issuer: line(200).exactOptional(),
  code: line(60).nullable().exactOptional(),
  aliases: z.array(line(100)).max(30, 'Give at most 30 aliases.').exactOptional(),
  category: line(60).exactOptional(),
  region: line(60).exactOptional(),
  /** The language that its questions are written in, as a BCP 47 tag. */
  language: z
    .string()
    .regex(/^[a-z]{2,3}(-[A-Z][a-z]{3})?(-[A-Z]{2})?$/, 'Use a language tag such as en or pt-BR.')
    .exactOptional(),
  syllabusVersion: line(200).nullable().exactOptional(),
  /** Whether the section list was checked against `source`. */
  basis: z.enum(['source', 'recalled'], 'Use source or recalled.').nullable().exactOptional(),
  source: line(500).nullable().exactOptional(),
  active: z.boolean('Use true or false.').exactOptional(),
  /** The whole syllabus, in order. A section that it leaves out is dropped. */
  sections: z
    .array(sectionChangeSchema)
    .min(1, 'Give at least one section.')
    .max(60, 'Give at most 60 sections.')
    .superRefine(checkSyllabus)
    .exactOptional(),
});
export type CatalogChange = z.infer<typeof catalogChangeSchema>;

/** All that the catalog holds on a certification: one line of an export. */
export const catalogEntrySchema = certificationSchema.extend({
  aliases: z.array(z.string()),
  region: z.string(),
  basis: catalogChangeSchema.shape.basis.unwrap(),
  source: z.string().nullable(),
  sections: z.array(
    z.object({ name: z.string(), weight: z.number().nullable(), topics: z.array(z.string()) }),
  ),
});
export type CatalogEntry = z.infer<typeof catalogEntrySchema>;

export const catalogListQuerySchema = z.object({ q: searchTextSchema.default('') });
export const catalogListSchema = z.object({
  items: z.array(certificationSchema.extend({ questionCount: z.int() })),
});

export const catalogFormatSchema = z.enum(['jsonl', 'csv']);
export type CatalogFormat = z.infer<typeof catalogFormatSchema>;

/** What saving did, or would do in a dry run. */
export const catalogReportSchema = z.object({
  added: z.array(certIdSchema),
  changed: z.array(z.object({ id: certIdSchema, changes: z.array(z.string()) })),
  unchanged: z.int(),
  questionsSetAside: z.int(),
  questionsBroughtBack: z.int(),
  /** The parts of a file that were not read. */
  skipped: z.array(z.string()),
});
export type CatalogReport = z.infer<typeof catalogReportSchema>;
