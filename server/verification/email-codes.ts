import { randomInt, randomUUID } from 'node:crypto';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { hashWithSecret } from '../auth/secrets';
import type { Context } from '../context';
import { emailCodes } from '../database/schema';
import { MINUTE_MS } from '../durations';
import { HttpError } from '../http/errors';
import { enforceRateLimit, getClientKey } from './rate-limits';

export const CODE_LENGTH = 8;
export const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS = 5;
const CODES_PER_ADDRESS_PER_HOUR = 5;

/** `scope` identifies the flow and its query. A code is valid only in the scope that asked for it. */
type Origin = { ip: string; scope: string };

const createUnusableCodeError = () =>
  new HttpError(410, 'That code has expired, or was used or tried too often.');

const matchUsableCode = ({ clock }: Context, codeId: string) =>
  and(
    eq(emailCodes.id, codeId),
    lt(emailCodes.attemptCount, MAX_ATTEMPTS),
    gt(emailCodes.expiresAt, new Date(clock.now())),
  );

const composeMail = (to: string, code: string, purpose: string) => ({
  to,
  subject: `Your code to ${purpose}`,
  text: [
    `Your code is ${code}`,
    `Enter it within ${CODE_LIFETIME_MINUTES} minutes to ${purpose}. Give it to no one.`,
    'If you did not ask for it, ignore this email and nothing will happen.',
  ].join('\n\n'),
});

/** Mails a code to `email`, whether or not it has an account. Returns the code's id. */
export const sendCode = async (
  context: Context,
  { ip, scope, email, purpose }: Origin & { email: string; purpose: string },
) => {
  const { db, clock, mailer, settings } = context;
  await enforceRateLimit(context, ['send', getClientKey(ip)], settings.CODES_PER_CLIENT_PER_HOUR);
  await enforceRateLimit(context, ['receive', email], CODES_PER_ADDRESS_PER_HOUR);

  const id = randomUUID();
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await db.insert(emailCodes).values({
    id,
    email,
    codeHash: hashWithSecret(settings.CODE_SECRET, [id, scope, code]),
    expiresAt: new Date(clock.now() + CODE_LIFETIME_MINUTES * MINUTE_MS),
  });
  await mailer.sendMail(composeMail(email, code, purpose)).catch((cause: unknown) => {
    throw new HttpError(502, 'The email could not be sent. Check the address and try again.', {
      cause,
    });
  });
  return id;
};

/** The address that a usable code was sent to. */
export const findRecipient = async (context: Context, codeId: string) => {
  const [row] = await context.db.select().from(emailCodes).where(matchUsableCode(context, codeId));
  return row?.email;
};

/** Uses the code up and returns the address that it verifies. */
export const redeemCode = async (
  context: Context,
  { ip, scope, codeId, code }: Origin & { codeId: string; code: string },
) => {
  const { db, settings } = context;
  const maxPerHour = settings.CODES_PER_CLIENT_PER_HOUR * MAX_ATTEMPTS;
  await enforceRateLimit(context, ['redeem', getClientKey(ip)], maxPerHour);

  // The attempt is counted before it is judged, so parallel guesses cannot exceed the limit.
  const [attempted] = await db
    .update(emailCodes)
    .set({ attemptCount: sql`${emailCodes.attemptCount} + 1` })
    .where(matchUsableCode(context, codeId))
    .returning();
  if (!attempted) throw createUnusableCodeError();

  const codeHash = hashWithSecret(settings.CODE_SECRET, [codeId, scope, code]);
  const [redeemed] = await db
    .delete(emailCodes)
    .where(and(eq(emailCodes.id, codeId), eq(emailCodes.codeHash, codeHash)))
    .returning();
  if (redeemed) return redeemed.email;

  const remainingCount = MAX_ATTEMPTS - attempted.attemptCount;
  if (remainingCount === 0) throw createUnusableCodeError();
  const remaining = remainingCount === 1 ? '1 try' : `${remainingCount} tries`;
  throw new HttpError(400, `That is not the code. You have ${remaining} left.`);
};
