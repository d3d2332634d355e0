import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Context } from '../context';
import { HOUR_MS } from '../durations';
import { listFeedCards } from './feed-cards';

const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

const querystring = z.object({
  day: z.iso
    .date()
    .refine((day) => day >= '1970', 'Expected a day from 1970 on')
    .optional(),
});

const toUtcDay = (instant: number) => new Date(instant).toISOString().slice(0, 10);

export const feedRoutes: FastifyPluginAsyncZod<Context> = async (server, { db, clock }) => {
  // The phone names its own day, so that a card appears on the same date in every time zone. A day
  // that has not begun anywhere would reveal cards early.
  server.get('/feed', { schema: { querystring } }, async ({ query }) => {
    const day = query.day ?? toUtcDay(clock.now());
    const latestDay = toUtcDay(clock.now() + MAX_UTC_OFFSET_MS);
    return listFeedCards(db, day < latestDay ? day : latestDay);
  });
};
