import { readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';

import configuration from '../../firestore.indexes.json';
import { findQueries } from './indexes/find-queries';
import { getRequiredIndexes, isIndexDeclared } from './indexes/required-indexes';

// The emulator answers any query, whereas Firestore refuses one that has no index.

const ROOT_DIRECTORY = path.join(__dirname, '../..');
// The office's actions model the real office's writes. Its page runs only against the emulator, so it gets no indexes.
const QUERY_DIRECTORIES = ['src', 'functions/src', 'dev/office/actions'];

function readSources(): Record<string, string> {
  const filePaths = ts.sys.readDirectory(ROOT_DIRECTORY, ['.ts', '.tsx'], ['**/*.test.*'], QUERY_DIRECTORIES);
  return Object.fromEntries(
    filePaths.map((filePath) => [path.relative(ROOT_DIRECTORY, filePath), readFileSync(filePath, 'utf8')]),
  );
}

const queries = findQueries(readSources());

test.each(QUERY_DIRECTORIES)('queries are found in %s', (directory) => {
  expect(queries.some(({ location }) => location.startsWith(directory))).toBe(true);
});

test('every query has its index in firestore.indexes.json', () => {
  const missingIndexes = queries.flatMap((query) =>
    getRequiredIndexes(query)
      .filter((index) => !isIndexDeclared(configuration, index))
      .map((index) => `${query.location} needs\n${JSON.stringify(index)}`),
  );

  expect(missingIndexes.join('\n')).toBe('');
});

test('every composite index in firestore.indexes.json serves a query', () => {
  const requiredIndexes = queries.flatMap(getRequiredIndexes).map((index) => JSON.stringify(index));

  const unusedIndexes = configuration.indexes
    .map((index) => JSON.stringify(index))
    .filter((index) => !requiredIndexes.includes(index));

  expect(unusedIndexes.join('\n')).toBe('');
});
