import type { Grant } from '@third-pass/protocol';

export type SignIn = {
  /** Opens the server's sign-in page in the phone's browser. Resolves to null if the user leaves it. */
  requestGrant(): Promise<Grant | null>;
  /**
   * Reports a sign-in that ends after `requestGrant` resolved to null, or after the app was closed.
   * Returns a function that unsubscribes.
   */
  addGrantListener(onGrant: (grant: Grant) => void, onError: (error: unknown) => void): () => void;
};
