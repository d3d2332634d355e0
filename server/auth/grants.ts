import type { Grant } from '@third-pass/protocol';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { grants } from '../database/schema';
import { MINUTE_MS } from '../durations';
import { HttpError } from '../http/errors';
import { createToken, hashToken } from './secrets';

const GRANT_LIFETIME_MS = 5 * MINUTE_MS;

type GrantFields = { email: string; codeChallenge: string; redirectUri: string };

/** Returns the authorization code. */
export const issueGrant = async ({ db, clock }: Context, fields: GrantFields) => {
  const code = createToken();
  const expiresAt = new Date(clock.now() + GRANT_LIFETIME_MS);
  await db.insert(grants).values({ ...fields, codeHash: hashToken(code), expiresAt });
  return code;
};

/** Returns the verified address. Any attempt uses the grant up, a failed one too. */
export const redeemGrant = async ({ db, clock }: Context, grant: Grant) => {
  const [issued] = await db
    .delete(grants)
    .where(eq(grants.codeHash, hashToken(grant.code)))
    .returning();
  if (
    !issued ||
    issued.expiresAt.getTime() <= clock.now() ||
    issued.redirectUri !== grant.redirectUri ||
    issued.codeChallenge !== hashToken(grant.codeVerifier)
  ) {
    throw new HttpError(400, 'That sign-in is no longer valid. Sign in again.');
  }
  return issued.email;
};
