import { z } from 'zod';
import { diagnose, DIAGNOSE_JOB } from '../services/study/diagnosis';
import type { Job } from './job';

const payloadSchema = z.object({ userId: z.string(), certId: z.string() });

/** Follows each finished set. */
export const diagnoseJob: Job = {
  name: DIAGNOSE_JOB,
  run: (context, payload) => diagnose(context, payloadSchema.parse(payload)),
};
