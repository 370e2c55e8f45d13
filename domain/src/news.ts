import { z } from 'zod';

import { timestampSchema } from './fields';

export const announcementSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  type: z.enum(['news', 'regulation']),
  title: z.string(),
  body: z.string(),
  publishedAt: timestampSchema,
});
export type Announcement = z.infer<typeof announcementSchema>;
