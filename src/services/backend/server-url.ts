const DEVELOPMENT_SERVER_URL = 'http://localhost:8787';

/** The API's origin. Only a development build may omit `configuredUrl` or use plain http. */
export const resolveServerUrl = (configuredUrl: string | undefined, isDevelopment: boolean) => {
  if (!isDevelopment && !configuredUrl?.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_SERVER_URL must be an https:// origin in a release build, but is ${configuredUrl || 'not set'}`,
    );
  }
  return new URL(configuredUrl || DEVELOPMENT_SERVER_URL).origin;
};

/** Whether the in-app browser may load `url`. In a release build, `serverUrl` is https too. */
export const isBrowsableUrl = (url: string, serverUrl: string) =>
  /^https:\/\//i.test(url) || url.startsWith(`${serverUrl}/`);
