import { APP_REDIRECT_URI } from '@third-pass/protocol';
import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;

const listSchema = z.string().transform((list) => list.split(',').map((entry) => entry.trim()));
const countSchema = z.coerce.number().int().positive();

export const databaseSettingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
});

export const apiSettingsSchema = databaseSettingsSchema.extend({
  CODE_SECRET: z.string().min(MIN_SECRET_LENGTH),
  // No default is safe: too few proxies make all clients share one rate limit, and too many let a
  // client choose its own address.
  TRUSTED_PROXIES: listSchema.pipe(
    z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'expected addresses or ranges')),
  ),
  OPERATOR_NAME: z.string(),
  CONTACT_EMAIL: z.email(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  REDIRECT_URIS: listSchema.pipe(z.array(z.url())).default([APP_REDIRECT_URI]),
  PHOTO_QUOTA_MB: countSchema.default(2_000),
  CODES_PER_CLIENT_PER_HOUR: countSchema.default(20),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
});

export const productionSettingsSchema = apiSettingsSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'expected an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.email(),
});

export type Settings = z.infer<typeof apiSettingsSchema>;

/** Throws an error that names each missing or invalid setting, and never its value. */
export const readSettings = <Output>(
  schema: z.ZodType<Output>,
  environment: Record<string, string | undefined>,
) => {
  const values = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const parsed = schema.safeParse(values);
  if (parsed.success) return parsed.data;

  const problems = parsed.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in values ? `${name} is invalid: ${message}` : `${name} is not set`;
  });
  throw new Error(problems.join('\n'));
};
