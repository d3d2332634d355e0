import { CLIENT_ID, type Grant } from '@third-pass/protocol';
import { AuthRequest } from 'expo-auth-session';
import { Linking } from 'react-native';
import type { SecureStore } from '../secure-store/secure-store';
import type { SignIn } from './sign-in';

// The user leaves the page to fetch the code. On Android, reopening the app meanwhile ends
// `promptAsync`, and the system may close the app. The request is therefore stored, and its
// redirect is also accepted as an ordinary link.
const PENDING_REQUEST_KEY = 'pending-sign-in';

type PendingRequest = { state: string; codeVerifier: string };
type Options = { serverUrl: string; redirectUri: string; secureStore: SecureStore };

export const createExpoSignIn = ({ serverUrl, redirectUri, secureStore }: Options): SignIn => {
  const discovery = { authorizationEndpoint: `${serverUrl}/auth/authorize` };
  const createRequest = (state?: string) =>
    new AuthRequest({ clientId: CLIENT_ID, redirectUri, state });
  let isPromptOpen = false;

  const completePendingRequest = async (url: string): Promise<Grant | null> => {
    const json = await secureStore.getItem(PENDING_REQUEST_KEY);
    if (json === null) return null;
    const { state, codeVerifier }: PendingRequest = JSON.parse(json);
    const result = createRequest(state).parseReturnUrl(url);
    if (result.type !== 'success' || !result.params.code) return null;
    await secureStore.removeItem(PENDING_REQUEST_KEY);
    return { code: result.params.code, codeVerifier, redirectUri };
  };

  const openPrompt = async () => {
    const request = createRequest();
    // This generates the verifier.
    await request.makeAuthUrlAsync(discovery);
    const { state, codeVerifier } = request;
    await secureStore.setItem(PENDING_REQUEST_KEY, JSON.stringify({ state, codeVerifier }));
    // The page uses no cookies, and an ephemeral session spares iOS users a consent alert.
    return request.promptAsync(discovery, { preferEphemeralSession: true });
  };

  return {
    requestGrant: async () => {
      if (isPromptOpen) return null;
      isPromptOpen = true;
      try {
        const result = await openPrompt();
        return result.type === 'success' ? await completePendingRequest(result.url) : null;
      } finally {
        isPromptOpen = false;
      }
    },

    addGrantListener: (onGrant, onError) => {
      const handleUrl = async (url: string | null) => {
        if (isPromptOpen || !url?.startsWith(`${redirectUri}?`)) return;
        const grant = await completePendingRequest(url);
        if (grant) onGrant(grant);
      };
      Linking.getInitialURL().then(handleUrl).catch(onError);
      const subscription = Linking.addEventListener('url', ({ url }) => {
        handleUrl(url).catch(onError);
      });
      return () => subscription.remove();
    },
  };
};
