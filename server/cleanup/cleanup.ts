import { and, lt } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import type { Context } from '../context';
import { emailCodes, grants, photos, rateLimits, sessions } from '../database/schema';
import { DAY_MS, HOUR_MS } from '../durations';
import { IS_UNREFERENCED_PHOTO } from '../media/photos';

/** Deletes expired rows, and uploads that no record came to refer to. */
export const deleteExpiredRows = async ({ db, clock }: Pick<Context, 'db' | 'clock'>) => {
  for (const table of [emailCodes, grants, rateLimits, sessions]) {
    await db.delete(table).where(lt(table.expiresAt, new Date(clock.now())));
  }
  await db
    .delete(photos)
    .where(and(lt(photos.uploadedAt, new Date(clock.now() - DAY_MS)), IS_UNREFERENCED_PHOTO));
};

/** Returns a function that stops the schedule. Concurrent runs by several instances are harmless. */
export const scheduleCleanup = (context: Context, log: FastifyBaseLogger) => {
  const timer = setInterval(
    () => deleteExpiredRows(context).catch((err: unknown) => log.error({ err }, 'Cleanup failed')),
    HOUR_MS,
  );
  return () => clearInterval(timer);
};
