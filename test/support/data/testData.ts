import path from 'node:path';

const dataDirectory = process.env.TEST_DATA_DIRECTORY;

/** False without `TEST_DATA_DIRECTORY`; tests of the public data sets are then skipped. */
export const hasTestData = Boolean(dataDirectory);

export function getTestDataPath(relativePath: string): string {
  if (!dataDirectory)
    throw new Error(`TEST_DATA_DIRECTORY is not set; cannot read ${relativePath}`);
  return path.resolve(dataDirectory, relativePath);
}
