import { serveCommunity } from '../realtime/community';
import { conversationRoutes } from '../routes/community/conversations';
import { imageRoutes } from '../routes/community/images';
import { operatorReportRoutes } from '../routes/community/operatorReports';
import { postRoutes } from '../routes/community/posts';
import { safetyRoutes } from '../routes/community/safety';
import { pruneUploads } from '../services/community/images';
import type { Feature } from './feature';

export const community: Feature = {
  routes: [postRoutes, imageRoutes, conversationRoutes, safetyRoutes, operatorReportRoutes],
  jobs: [{ name: 'prune_uploads', schedule: 'hourly', run: pruneUploads }],
  realtime: serveCommunity,
};
