import ts from 'typescript';

import { createValueResolver, findNodes, getLocation, UNKNOWN_NAME, type ValueResolver } from './static-values';

/** A filter has an operator such as `==`; an ordering has `asc` or `desc`. */
export interface Clause {
  field: string;
  operator: string;
}

export interface QueryShape {
  location: string;
  collectionId: string;
  queryScope: 'COLLECTION' | 'COLLECTION_GROUP';
  clauses: Clause[];
}

const CLAUSE_METHODS = ['where', 'orderBy'];
const SCOPE_BY_METHOD = { collection: 'COLLECTION', collectionGroup: 'COLLECTION_GROUP' };

function getMethodName(node: ts.Node): string | undefined {
  return ts.isCallExpression(node) && ts.isPropertyAccessExpression(node.expression)
    ? node.expression.name.text
    : undefined;
}

function throwUnresolvedQueryError(node: ts.Node): never {
  throw new Error(`${getLocation(node)}: cannot determine the query from "${node.getText()}"; write it with literals.`);
}

/** Returns every clause list that takes one alternative from each part. */
function combineAlternatives(parts: Clause[][][]): Clause[][] {
  return parts.reduce(
    (lists, alternatives) => lists.flatMap((list) => alternatives.map((clauses) => [...list, ...clauses])),
    [[]],
  );
}

function readClause(resolver: ValueResolver, [field, operator]: readonly ts.Node[]): Clause[][] {
  const operators = operator ? resolver.resolveStrings(operator) : ['asc'];
  return resolver.resolveStrings(field).flatMap((name) => operators.map((text) => [{ field: name, operator: text }]));
}

function readCollectionIds(resolver: ValueResolver, path: ts.Node): string[] {
  return resolver.resolveStrings(path).map((text) => text.split('/').at(-1));
}

/** Reads an Admin SDK chain, such as `firestore.collection('posts').where(...).orderBy(...)`. */
function readChain(resolver: ValueResolver, node: ts.Node): Omit<QueryShape, 'location'>[] {
  return resolver.resolveValues(node).flatMap((call) => {
    const methodName = getMethodName(call) ?? throwUnresolvedQueryError(node);
    const queryScope = SCOPE_BY_METHOD[methodName];
    if (queryScope)
      return readCollectionIds(resolver, call.arguments[0]).map((collectionId) => ({
        collectionId,
        queryScope,
        clauses: [],
      }));

    const addedClauses = CLAUSE_METHODS.includes(methodName) ? readClause(resolver, call.arguments) : [[]];
    return readChain(resolver, call.expression.expression).flatMap((query) =>
      addedClauses.map((clauses) => ({ ...query, clauses: [...query.clauses, ...clauses] })),
    );
  });
}

function findChainQueries(resolver: ValueResolver, sourceFile: ts.SourceFile): QueryShape[] {
  const isClauseCall = (node: ts.Node) => CLAUSE_METHODS.includes(getMethodName(node));
  const isLastClauseCall = (node: ts.Node) =>
    isClauseCall(node) && !(ts.isPropertyAccessExpression(node.parent) && isClauseCall(node.parent.parent));
  return findNodes(sourceFile, isLastClauseCall).flatMap((call) =>
    readChain(resolver, call).map((query) => ({ ...query, location: getLocation(call) })),
  );
}

function readArrays(resolver: ValueResolver, node: ts.Node): (readonly ts.Node[])[] {
  return resolver
    .resolveValues(node)
    .map((value) => (ts.isArrayLiteralExpression(value) ? value.elements : throwUnresolvedQueryError(node)));
}

function readTuple(resolver: ValueResolver, node: ts.Node): Clause[][] {
  return readArrays(resolver, node).flatMap((elements) => readClause(resolver, elements));
}

function readFilters(resolver: ValueResolver, node: ts.Node): Clause[][] {
  const readElement = (element: ts.Node) =>
    ts.isSpreadElement(element) ? readFilters(resolver, element.expression) : readTuple(resolver, element);
  return readArrays(resolver, node).flatMap((elements) => combineAlternatives(elements.map(readElement)));
}

/** Reads the app's list definitions: `{ path, filters: [[field, operator, value]], orderBy: [field, direction] }`. */
function findDefinitionQueries(resolver: ValueResolver, sourceFile: ts.SourceFile): QueryShape[] {
  return findNodes(sourceFile, ts.isObjectLiteralExpression).flatMap((object) => {
    const filterAlternatives = resolver
      .resolveProperty(object, 'filters')
      .flatMap((node) => readFilters(resolver, node));
    const orderAlternatives = resolver.resolveProperty(object, 'orderBy').flatMap((node) => readTuple(resolver, node));
    const collectionIds = resolver.resolveProperty(object, 'path').flatMap((node) => readCollectionIds(resolver, node));

    const clauseLists = combineAlternatives([
      filterAlternatives,
      orderAlternatives.length > 0 ? orderAlternatives : [[]],
    ]);
    return (collectionIds.length > 0 ? collectionIds : [UNKNOWN_NAME]).flatMap((collectionId) =>
      clauseLists.map((clauses) => ({
        location: getLocation(object),
        collectionId,
        queryScope: 'COLLECTION',
        clauses,
      })),
    );
  });
}

/** Finds the Firestore queries in `sourceByPath`. Throws for a query that it cannot read, so that none goes unchecked. */
export function findQueries(sourceByPath: Record<string, string>): QueryShape[] {
  const options = {
    noLib: true,
    types: [],
    moduleResolution: ts.ModuleResolutionKind.Bundler,
    baseUrl: '/',
    paths: { '@/*': ['src/*'] },
  };
  const readFile = (filePath: string) => sourceByPath[filePath.replace(/^\//, '')];
  const host: ts.CompilerHost = {
    ...ts.createCompilerHost(options),
    getCurrentDirectory: () => '/',
    directoryExists: () => true,
    fileExists: (filePath) => readFile(filePath) !== undefined,
    readFile,
    getSourceFile: (filePath) => ts.createSourceFile(filePath, readFile(filePath), ts.ScriptTarget.Latest, true),
  };
  const program = ts.createProgram(Object.keys(sourceByPath), options, host);
  const resolver = createValueResolver(program.getTypeChecker());
  return program
    .getSourceFiles()
    .flatMap((sourceFile) => [
      ...findChainQueries(resolver, sourceFile),
      ...findDefinitionQueries(resolver, sourceFile),
    ]);
}
