import { createHash, createHmac, randomBytes } from 'node:crypto';

const TOKEN_BYTES = 32;

export const createToken = () => randomBytes(TOKEN_BYTES).toString('base64url');

/** For values too long to guess. This is also PKCE's S256 transformation. */
export const hashToken = (token: string) => createHash('sha256').update(token).digest('base64url');

/** For guessable values, which anyone with a dump could recover from a plain hash. */
export const hashWithSecret = (secret: string, values: unknown[]) =>
  createHmac('sha256', secret).update(JSON.stringify(values)).digest('base64url');
