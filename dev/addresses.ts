/** Where the sign-in page sends the browser preview's pop-up. */
export const BROWSER_REDIRECT_PATH = '/sign-in';

/** Metro caches inlined settings between exports, so an export finds its API by this rule instead. */
export const getExportApiPort = (appPort: number) => appPort + 1;
