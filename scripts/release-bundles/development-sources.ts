const RELEASE_ENTRY = '/index.ts';
const DEVELOPMENT_DIRECTORIES = ['/dev/', '/test/'];

/**
 * Returns the entries of a source map's `sources` that are under dev/ or test/. Expo writes each
 * path relative to the project root with a leading slash. The entry check fails if that format
 * changes, because no path would match any more.
 */
export function findDevelopmentSources(sources: readonly string[]): string[] {
  if (!sources.includes(RELEASE_ENTRY)) {
    throw new Error(`The source map's sources do not include the release entry ${RELEASE_ENTRY}`);
  }
  return sources.filter((source) =>
    DEVELOPMENT_DIRECTORIES.some((directory) => source.startsWith(directory)),
  );
}
