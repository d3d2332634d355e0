const ENTRY_SOURCE = '/index.ts';
const DEVELOPMENT_SOURCE =
  /^\/(dev|test|e2e|bench|scripts|server)\/|\/@third-pass\/(dev|server)\/|^\/(src|modules|protocol)\/(.*\/)?(test\/|[^/]+\.test\.tsx?$)/;

/** Throws if `sources`, the module paths in the source map of a bundle, include development code. */
export const assertShippable = (platform: string, sources: string[]) => {
  // Otherwise a change in Metro's path format would let every bundle pass.
  if (!sources.includes(ENTRY_SOURCE))
    throw new Error(`The ${platform} source map does not list ${ENTRY_SOURCE}`);

  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0)
    throw new Error(
      `The ${platform} bundle holds development code:\n${developmentSources.join('\n')}`,
    );
};
