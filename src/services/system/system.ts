export type System = {
  /** Opens this app's page in the phone's settings. */
  openSettings(): Promise<void>;
  /** Opens `url` outside the app. */
  openUrl(url: string): Promise<void>;
  /** Reports each return to the app. Returns a function that unsubscribes. */
  addForegroundListener(listener: () => void): () => void;
  logError(error: unknown): void;
};
