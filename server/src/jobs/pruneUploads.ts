import { pruneUploads } from '../services/community/images';
import type { Job } from './job';

/** Erases photos that were uploaded for a post that never came. */
export const pruneUploadsJob: Job = {
  name: 'prune_uploads',
  schedule: 'hourly',
  run: pruneUploads,
};
