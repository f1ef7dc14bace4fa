import { z } from 'zod';
import { boundedText, idSchema, pageOf, searchTextSchema } from '../common/schemas';

export const certIdSchema = z
  .string()
  .max(80)
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Use lower-case letters and digits, joined by hyphens.');
export const certParamsSchema = z.object({ id: certIdSchema });

/** A certification as an operator writes it: one line of a catalog file. */
export const catalogEntrySchema = z.object({
  id: certIdSchema,
  name: boundedText(1, 200),
  issuer: boundedText(1, 200),
  code: boundedText(1, 60).nullable().default(null),
  aliases: z.array(boundedText(1, 100)).max(30).default([]),
  category: boundedText(1, 60).default('Other'),
  region: boundedText(1, 60).default('global'),
  /** The language that its questions are written in, as a BCP 47 tag. */
  language: z
    .string()
    .regex(/^[a-z]{2,3}(-[A-Z][a-z]{3})?(-[A-Z]{2})?$/, 'Use a language tag such as en or pt-BR.')
    .default('en'),
  syllabusVersion: boundedText(1, 200).nullable().default(null),
  sections: z
    .array(
      z.object({
        name: boundedText(1, 200),
        weight: z.number().positive().max(100).nullable().default(null),
        topics: z.array(boundedText(1, 300)).max(100).default([]),
      }),
    )
    .min(1)
    .max(60),
  /** Whether the section list was checked against `source`. */
  basis: z.enum(['source', 'recalled']).nullable().default(null),
  source: boundedText(1, 500).nullable().default(null),
});
export type CatalogEntry = z.infer<typeof catalogEntrySchema>;

export const sectionSchema = z.object({
  id: idSchema,
  certId: certIdSchema,
  name: z.string(),
  order: z.int(),
  /** Percent of the exam, where the issuer publishes one. */
  weight: z.number().nullable(),
  topics: z.array(z.string()),
});
export type Section = z.infer<typeof sectionSchema>;

export const certificationSchema = z.object({
  id: certIdSchema,
  name: z.string(),
  issuer: z.string(),
  code: z.string().nullable(),
  category: z.string(),
  language: z.string(),
  syllabusVersion: z.string().nullable(),
  active: z.boolean(),
});
export type Certification = z.infer<typeof certificationSchema>;

export const syllabusSchema = certificationSchema.extend({ sections: z.array(sectionSchema) });
export type Syllabus = z.infer<typeof syllabusSchema>;

export const certificationQuerySchema = z.object({
  q: searchTextSchema.default(''),
  limit: z.coerce.number().int().min(1).max(500).default(30),
  cursor: z.coerce.number().int().min(0).max(1_000_000).default(0),
});
export type CertificationQuery = z.infer<typeof certificationQuerySchema>;

export const certificationPageSchema = pageOf(certificationSchema).extend({ total: z.int() });
export type CertificationPage = z.infer<typeof certificationPageSchema>;
