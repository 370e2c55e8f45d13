import type { Clause, QueryShape } from './find-queries';

const ORDER_BY_DIRECTION = { asc: 'ASCENDING', desc: 'DESCENDING' };
const EQUALITY_OPERATORS = ['==', 'in'];
const ARRAY_OPERATORS = ['array-contains', 'array-contains-any'];

const isOrdering = ({ operator }: Clause) => operator in ORDER_BY_DIRECTION;
const isExactMatch = ({ operator }: Clause) => [...EQUALITY_OPERATORS, ...ARRAY_OPERATORS].includes(operator);

function getExactMatchFields(clauses: Clause[]) {
  return clauses
    .filter(isExactMatch)
    .map(({ field, operator }) =>
      ARRAY_OPERATORS.includes(operator)
        ? { fieldPath: field, arrayConfig: 'CONTAINS' }
        : { fieldPath: field, order: 'ASCENDING' },
    );
}

/** Firestore appends the range fields that have no `orderBy`, alphabetically and in the last explicit direction. */
function getOrderedFields(clauses: Clause[]) {
  const explicitFields = clauses
    .filter(isOrdering)
    .map(({ field, operator }) => ({ fieldPath: field, order: ORDER_BY_DIRECTION[operator] }));
  const rangeFieldPaths = clauses
    .filter((clause) => !isOrdering(clause) && !isExactMatch(clause))
    .map(({ field }) => field);
  const implicitFields = [...new Set(rangeFieldPaths)]
    .filter((fieldPath) => !explicitFields.some((field) => field.fieldPath === fieldPath))
    .sort()
    .map((fieldPath) => ({ fieldPath, order: explicitFields.at(-1)?.order ?? 'ASCENDING' }));
  return [...explicitFields, ...implicitFields];
}

/**
 * Returns the indexes that `query` needs, in the format of firestore.indexes.json: one composite index, or a
 * single-field index for each field. Firestore merges single-field indexes for a query that has no range or ordering.
 */
export function getRequiredIndexes({ collectionId, queryScope, clauses }: QueryShape) {
  const exactMatchFields = getExactMatchFields(clauses).sort((first, second) =>
    first.fieldPath.localeCompare(second.fieldPath),
  );
  const orderedFields = getOrderedFields(clauses);
  const fieldLists =
    orderedFields.length > 0 ? [[...exactMatchFields, ...orderedFields]] : exactMatchFields.map((field) => [field]);
  return fieldLists.map((fields) => ({ collectionGroup: collectionId, queryScope, fields }));
}

/** A field without an override has single-field indexes of collection scope only. */
export function isIndexDeclared(configuration, index): boolean {
  if (index.fields.length > 1)
    return configuration.indexes.some((declared) => JSON.stringify(declared) === JSON.stringify(index));

  const [{ fieldPath, order, arrayConfig }] = index.fields;
  const override = configuration.fieldOverrides.find(
    (candidate) => candidate.collectionGroup === index.collectionGroup && candidate.fieldPath === fieldPath,
  );
  if (!override) return index.queryScope === 'COLLECTION';
  return override.indexes.some(
    (declared) =>
      declared.queryScope === index.queryScope && declared.order === order && declared.arrayConfig === arrayConfig,
  );
}
