import { createHash, randomBytes } from 'node:crypto';
import { APP_REDIRECT_URI, CLIENT_ID, type Grant } from '@third-pass/protocol';

/** What the app does before it opens the sign-in page. `overrides` replace query parameters. */
export const createSignInRequest = (serverUrl: string, overrides: Record<string, string> = {}) => {
  const codeVerifier = randomBytes(48).toString('base64url');
  const query = new URLSearchParams({
    client_id: CLIENT_ID,
    response_type: 'code',
    redirect_uri: APP_REDIRECT_URI,
    state: randomBytes(8).toString('hex'),
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
    ...overrides,
  });
  return { codeVerifier, url: `${serverUrl}/auth/authorize?${query}` };
};

/** Posts a form as a browser would, without following its redirect. */
export const submitForm = async (
  url: string,
  fields: Record<string, string>,
  headers: Record<string, string> = {},
) => {
  const response = await fetch(url, {
    method: 'POST',
    redirect: 'manual',
    headers: { accept: 'text/html', ...headers },
    body: new URLSearchParams(fields),
  });
  return {
    status: response.status,
    text: await response.text(),
    /** Where the browser would now be. */
    url: new URL(response.headers.get('location') ?? url, url).href,
  };
};

/** Goes through the sign-in pages as `email`, with the code that `readCode` finds in their mail. */
export const obtainGrant = async (
  serverUrl: string,
  email: string,
  readCode: (email: string) => Promise<string> | string,
): Promise<Grant> => {
  const { url, codeVerifier } = createSignInRequest(serverUrl);
  const codePage = await submitForm(url, { email });
  const redirect = await submitForm(codePage.url, { code: await readCode(email) });
  const code = new URL(redirect.url).searchParams.get('code');
  if (!code) throw new Error(`Sign-in as ${email} ended with status ${redirect.status}`);
  return { code, codeVerifier, redirectUri: APP_REDIRECT_URI };
};
