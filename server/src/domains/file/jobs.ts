import { defineJob } from '../../core/jobs.ts';
import { fileReferenceSchema } from './schemas.ts';

export const purgeFileJob = defineJob('purgeFile', fileReferenceSchema);
