import { sql } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';
import { hashWithSecret } from '../auth/secrets';
import type { Context } from '../context';
import { rateLimits } from '../database/schema';
import { HOUR_MS, MINUTE_MS } from '../durations';
import { HttpError } from '../http/errors';

const IPV6_PREFIX_BYTES = 8;

/** An IPv4 address, or the /64 of an IPv6 address, since one subscriber controls all of that. */
export const getClientKey = (ip: string) =>
  ipaddr.process(ip).toByteArray().slice(0, IPV6_PREFIX_BYTES).join('.');

/** Counts a request under `key`, and throws a 429 once there were more than `maxPerHour`. */
export const enforceRateLimit = async (
  { db, clock, settings }: Context,
  key: string[],
  maxPerHour: number,
) => {
  const now = clock.now();
  const hasExpired = sql`${rateLimits.expiresAt} <= ${new Date(now)}`;
  const [limit] = await db
    .insert(rateLimits)
    .values({
      keyHash: hashWithSecret(settings.CODE_SECRET, key),
      requestCount: 1,
      expiresAt: new Date(now + HOUR_MS),
    })
    .onConflictDoUpdate({
      target: rateLimits.keyHash,
      set: {
        requestCount: sql`case when ${hasExpired} then 1 else ${rateLimits.requestCount} + 1 end`,
        expiresAt: sql`case when ${hasExpired} then excluded.expires_at else ${rateLimits.expiresAt} end`,
      },
    })
    .returning();

  if (limit && limit.requestCount > maxPerHour) {
    const minuteCount = Math.ceil((limit.expiresAt.getTime() - now) / MINUTE_MS);
    const delay = minuteCount === 1 ? 'a minute' : `${minuteCount} minutes`;
    throw new HttpError(429, `Too many attempts. Try again in ${delay}.`);
  }
};
