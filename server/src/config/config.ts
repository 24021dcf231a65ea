import { join } from 'node:path';
import type { ProviderId } from '@hvac/core/protocol/terms';
import { z } from 'zod';
import { isLoopback } from './loopback';

export const MB = 1_000_000;

const url = (protocol: RegExp, hint: string): z.ZodURL => z.url({ protocol, error: `must be ${hint}` });
const origin = url(/^https$/, 'an https:// address')
  .refine((text) => URL.parse(text)?.pathname === '/', 'must be an address with no path')
  .transform((text) => new URL(text).origin);
const count = z.coerce.number<string>({ error: 'must be a whole number' }).int().min(0);

const settings = z.object({
  PORT: count.max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().optional(),
  WEB_DIR: z.string().optional(),
  PUBLIC_URL: origin.optional(),
  TRUST_PROXY: count.default(0),
  CORS_ORIGINS: z
    .string()
    .transform((text) => text.split(',').map((item) => item.trim()))
    .pipe(z.array(origin))
    .default([]),
  APPLE_CLIENT_ID: z.string().optional(),
  GOOGLE_CLIENT_ID: z.string().optional(),
  SUPPORT_CONTACT: z.string().max(200).optional(),
  DATABASE_URL: url(/^postgres(ql)?$/, 'a postgres:// address').optional(),
  JOURNAL_DIR: z.string().optional(),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: url(/^https?$/, 'an http:// or https:// address').optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  RATE_LIMIT: count.default(12_000),
  SIGN_IN_RATE_LIMIT: count.default(1_200),
  DAILY_FILES_MB: count.default(20_000),
  DAILY_RECORDS_MB: count.default(2_000),
  MIN_FREE_MB: count.default(2_000),
  SIGN_UP: z.enum(['open', 'closed'], { error: 'must be open or closed' }).default('open'),
  LOG_REQUESTS: z.stringbool({ error: 'must be true or false' }).optional(),
});

/** The environment variables that the server reads. */
export type Settings = Partial<Record<keyof typeof settings.shape, string | undefined>>;

export interface S3Config {
  bucket: string;
  endpoint: string | undefined;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export interface Config {
  port: number;
  host: string;
  /** Null keeps everything in memory. */
  dataDir: string | null;
  journalDir: string | null;
  /** `JOURNAL_DIR` was set, and so overrides where the database remembers the journal to be. */
  journalGiven: boolean;
  webDir: string | null;
  /** Null on a local server, which has the local sign-in and answers this computer alone. */
  publicUrl: string | null;
  trustProxy: number;
  corsOrigins: string[];
  clientIds: Partial<Record<ProviderId, string>>;
  supportContact: string | null;
  databaseUrl: string | null;
  s3: S3Config | null;
  /** Requests a minute, or 0 for no limit: for each session, and for each address before sign-in. */
  rateLimit: number;
  signInRateLimit: number;
  /** What one company may upload in a day, or 0 for no limit. */
  dailyFileBytes: number;
  dailyRecordBytes: number;
  /** The end of the disk that is kept for records. */
  minFreeBytes: number;
  signUpOpen: boolean;
  logRequests: boolean;
}

/** A mistake in a setting or a command, which is shown to the operator with no stack. */
export class OperatorError extends Error {}

function conflicts(env: z.infer<typeof settings>): string[] {
  const hasProvider = Boolean(env.APPLE_CLIENT_ID ?? env.GOOGLE_CLIENT_ID);
  const s3 = [env.S3_BUCKET, env.S3_ACCESS_KEY_ID, env.S3_SECRET_ACCESS_KEY];
  const rules: [broken: boolean, problem: string][] = [
    [
      !hasProvider && Boolean(env.PUBLIC_URL || env.TRUST_PROXY || !isLoopback(env.HOST)),
      'A server that others can reach needs APPLE_CLIENT_ID or GOOGLE_CLIENT_ID. The local sign-in runs only on loopback, with no PUBLIC_URL and no proxy.',
    ],
    [hasProvider && !env.PUBLIC_URL, 'Apple and Google sign-in need PUBLIC_URL, the https:// address of this server.'],
    [
      Boolean(env.S3_ENDPOINT || s3.some(Boolean)) && !s3.every(Boolean),
      'S3 storage needs all of S3_BUCKET, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY.',
    ],
  ];
  return rules.filter(([broken]) => broken).map(([, problem]) => problem);
}

/** Checks every setting, and reports all the problems together. A blank setting counts as not set. */
export function readConfig(given: Settings): Config {
  const parsed = settings.safeParse(Object.fromEntries(Object.entries(given).filter(([, value]) => value?.trim())));
  if (!parsed.success) {
    throw new OperatorError(
      parsed.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`).join('\n'),
    );
  }
  const env = parsed.data;
  const problems = conflicts(env);
  if (problems.length > 0) throw new OperatorError(problems.join('\n'));

  const { S3_BUCKET: bucket, S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = env;
  return {
    port: env.PORT,
    host: env.HOST,
    dataDir: env.DATA_DIR ?? null,
    journalDir: env.JOURNAL_DIR ?? (env.DATA_DIR && !bucket ? join(env.DATA_DIR, 'journal') : null),
    journalGiven: env.JOURNAL_DIR !== undefined,
    webDir: env.WEB_DIR ?? null,
    publicUrl: env.PUBLIC_URL ?? null,
    trustProxy: env.TRUST_PROXY,
    corsOrigins: env.CORS_ORIGINS,
    clientIds: { apple: env.APPLE_CLIENT_ID, google: env.GOOGLE_CLIENT_ID },
    supportContact: env.SUPPORT_CONTACT ?? null,
    databaseUrl: env.DATABASE_URL ?? null,
    s3:
      bucket && accessKeyId && secretAccessKey
        ? { bucket, accessKeyId, secretAccessKey, endpoint: env.S3_ENDPOINT, region: env.S3_REGION }
        : null,
    rateLimit: env.RATE_LIMIT,
    signInRateLimit: env.SIGN_IN_RATE_LIMIT,
    dailyFileBytes: env.DAILY_FILES_MB * MB,
    dailyRecordBytes: env.DAILY_RECORDS_MB * MB,
    minFreeBytes: env.MIN_FREE_MB * MB,
    signUpOpen: env.SIGN_UP === 'open',
    logRequests: env.LOG_REQUESTS ?? Boolean(env.PUBLIC_URL),
  };
}

export function isLocal(config: Config): boolean {
  return config.publicUrl === null;
}

export function offersProvider(config: Config, provider: ProviderId): boolean {
  return provider === 'local' ? isLocal(config) : config.clientIds[provider] !== undefined;
}

/** Whether a page at that origin may call the API and be sent a sign-in. */
export function trustsOrigin(config: Config, pageOrigin: string): boolean {
  if (isLocal(config)) return isLoopback(URL.parse(pageOrigin)?.hostname ?? '');
  return pageOrigin === config.publicUrl || config.corsOrigins.includes(pageOrigin);
}
