import { createJobHandler, type JobHandler } from '../../core/jobs.ts';
import { purgeFileJob } from './jobs.ts';
import { purgeFile, purgeUnattachedFiles } from './service.ts';

export const fileJobHandlers: JobHandler[] = [
  createJobHandler(purgeFileJob, (context, { fileId }) => purgeFile(context, fileId)),
  { name: 'purgeUnattachedFiles', schedule: '20 * * * *', run: purgeUnattachedFiles },
];
