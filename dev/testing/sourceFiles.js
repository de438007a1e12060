import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const SOURCE_FILE_NAME = /\.(js|jsx|py)$/;
const EXCLUDED_NAME = /^\.|^tests$|^conftest\.py$|\.test\./;

function readSourceFiles(directory) {
  return readdirSync(directory, { withFileTypes: true })
    .filter(entry => !EXCLUDED_NAME.test(entry.name))
    .flatMap(entry => {
      const path = join(directory, entry.name);
      if (entry.isDirectory()) {
        return readSourceFiles(path);
      }
      return SOURCE_FILE_NAME.test(entry.name)
        ? [readFileSync(path, 'utf8')]
        : [];
    });
}

/** Returns the distinct values of `pattern`'s first group in the source under `directory`, tests excluded. */
export function searchSource(directory, pattern) {
  const matches = readSourceFiles(directory).flatMap(source => [
    ...source.matchAll(pattern),
  ]);
  return [...new Set(matches.map(match => match[1]))];
}
