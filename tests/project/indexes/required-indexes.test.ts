import { findQueries } from './find-queries';
import { getRequiredIndexes, isIndexDeclared } from './required-indexes';

function describeIndexes(sourceByPath: Record<string, string>): string[] {
  return findQueries(sourceByPath)
    .flatMap(getRequiredIndexes)
    .map(({ collectionGroup, fields }) => {
      const fieldTexts = fields.map((field) => `${field.fieldPath} ${field.order ?? field.arrayConfig}`);
      return `${collectionGroup}: ${fieldTexts.join(', ')}`;
    });
}

test.each([
  [
    'equality filters need only single-field indexes',
    "db.collection('posts').where('hidden', '==', true).where('photoKeys', 'array-contains', key)",
    ['posts: hidden ASCENDING', 'posts: photoKeys CONTAINS'],
  ],
  [
    'a range filter orders by its field',
    "db.collection('bookings').where('end', '>', now).where('status', 'in', statuses).limit(5)",
    ['bookings: status ASCENDING, end ASCENDING'],
  ],
  [
    'a chain continues through a variable',
    "const posts = db.collection('posts'); posts.where('hidden', '==', false).orderBy('createdAt', 'desc')",
    ['posts: hidden ASCENDING, createdAt DESCENDING'],
  ],
  [
    "a definition's path can be a template literal",
    "useList({ path: `chats/${chatId}/messages`, filters: [['hidden', '==', false]], orderBy: ['createdAt', 'desc'] })",
    ['messages: hidden ASCENDING, createdAt DESCENDING'],
  ],
  [
    'each branch of a conditional filter is a query',
    "useList({ path: 'posts', filters: [...(isMine ? [['authorId', '==', id]] : [])], orderBy: ['createdAt', 'asc'] })",
    ['posts: authorId ASCENDING, createdAt ASCENDING', 'posts: createdAt ASCENDING'],
  ],
])('%s', (_description, source, expectedIndexes) => {
  expect(describeIndexes({ 'src/queries.ts': source })).toEqual(expectedIndexes);
});

test('a definition can spread the result of an imported function', () => {
  const indexes = describeIndexes({
    'src/scope.ts': "export function getScope() { return { path: 'invoices' }; }",
    'src/queries.ts': `import { getScope } from '@/scope';
      useList({ ...getScope(), filters: [['unitId', '==', unitId]], orderBy: ['dueDate', 'desc'] });`,
  });

  expect(indexes).toEqual(['invoices: unitId ASCENDING, dueDate DESCENDING']);
});

test('a query whose filters are a parameter is reported with its location', () => {
  const source = "function useInvoices(filters) { return useList({ path: 'invoices', filters }); }";

  expect(() => findQueries({ 'src/queries.ts': source })).toThrow('src/queries.ts:1');
});

describe('a single-field index', () => {
  const index = {
    collectionGroup: 'posts',
    queryScope: 'COLLECTION',
    fields: [{ fieldPath: 'text', order: 'ASCENDING' }],
  };

  test('exists by default in collection scope', () => {
    expect(isIndexDeclared({ fieldOverrides: [] }, index)).toBe(true);
  });

  test('does not exist by default in collection group scope', () => {
    expect(isIndexDeclared({ fieldOverrides: [] }, { ...index, queryScope: 'COLLECTION_GROUP' })).toBe(false);
  });

  test('does not exist for an exempt field', () => {
    const fieldOverrides = [{ collectionGroup: 'posts', fieldPath: 'text', indexes: [] }];

    expect(isIndexDeclared({ fieldOverrides }, index)).toBe(false);
  });
});
