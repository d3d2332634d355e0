import { z } from 'zod';

export const CLIENT_ID = 'third-pass';
/** A reverse-domain scheme with one slash, as RFC 8252 asks of native apps. */
export const APP_REDIRECT_URI = 'app.thirdpass:/sign-in';

/** The body of POST /auth/session: the result of the sign-in page, and its PKCE verifier. */
export const grantSchema = z.object({
  code: z.string().min(1).max(128),
  codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/),
  redirectUri: z.string().max(2_000),
});

export const sessionSchema = z.object({ token: z.string(), email: z.string() });

/** The body of every 4xx and 5xx reply to an API call. */
export const errorResponseSchema = z.object({ message: z.string() });

export type Grant = z.infer<typeof grantSchema>;
export type Session = z.infer<typeof sessionSchema>;
