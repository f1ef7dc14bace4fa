import { z } from 'zod';
import { pageOf } from '../common/paging';
import { idSchema, searchTextSchema } from '../common/schemas';

export const certIdSchema = z
  .string()
  .max(80)
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Use lower-case letters and digits, joined by hyphens.');
export const certParamsSchema = z.object({ id: certIdSchema });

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
