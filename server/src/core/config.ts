import { z } from 'zod';

import { SetupError } from './command.ts';
import type { S3Options } from './s3-file-store.ts';

const httpUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/$/, ''));
const addressRangeSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const addressListSchema = z
  .string()
  .refine(
    (list) => list.split(',').every((item) => addressRangeSchema.safeParse(item.trim()).success),
    'Expected comma-separated IP addresses or CIDR ranges',
  );

const configSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
  JWT_SECRET: z.string().min(32),
  PUBLIC_URL: httpUrlSchema,
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  TRUST_PROXY: addressListSchema.optional(),
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

const diskConfigSchema = z.object({
  STORAGE_DIRECTORY: z.string('Required unless S3_BUCKET_URL is set').min(1),
});

const s3ConfigSchema = z.object({
  S3_BUCKET_URL: httpUrlSchema,
  S3_REGION: z.string().min(1).default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().min(1),
  S3_SECRET_ACCESS_KEY: z.string().min(1),
});

export type Config = z.infer<typeof configSchema>;

function parseEnvironment<Values>(
  schema: z.ZodType<Values>,
  environment: NodeJS.ProcessEnv,
): Values {
  const result = schema.safeParse(environment);
  if (!result.success) {
    throw new SetupError(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(configSchema, environment);
}

export function parseStorageDirectory(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(diskConfigSchema, environment).STORAGE_DIRECTORY;
}

export function parseS3Options(environment: NodeJS.ProcessEnv): S3Options {
  const values = parseEnvironment(s3ConfigSchema, environment);
  return {
    bucketUrl: values.S3_BUCKET_URL,
    region: values.S3_REGION,
    accessKeyId: values.S3_ACCESS_KEY_ID,
    secretAccessKey: values.S3_SECRET_ACCESS_KEY,
  };
}

export function parseDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(configSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}

export function parsePublicUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(configSchema.pick({ PUBLIC_URL: true }), environment).PUBLIC_URL;
}
