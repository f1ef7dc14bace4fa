import { serveCommunity } from '../realtime/community';
import { conversationRoutes } from '../routes/conversations';
import { imageRoutes } from '../routes/images';
import { moderationRoutes } from '../routes/moderation';
import { postRoutes } from '../routes/posts';
import { safetyRoutes } from '../routes/safety';
import { pruneUploads } from '../services/community/images';
import type { Feature } from './feature';

export const community: Feature = {
  routes: [postRoutes, imageRoutes, conversationRoutes, safetyRoutes, moderationRoutes],
  jobs: [{ name: 'prune_uploads', schedule: 'hourly', run: pruneUploads }],
  realtime: serveCommunity,
};
