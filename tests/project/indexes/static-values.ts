import ts from 'typescript';

/** Stands for a collection id or field name that is known only at run time. */
export const UNKNOWN_NAME = '<unknown>';

export function findNodes(root: ts.Node, predicate, shouldEnter = (_node: ts.Node) => true) {
  const matches = [];
  const visitNode = (node: ts.Node) => {
    if (predicate(node)) matches.push(node);
    if (shouldEnter(node)) ts.forEachChild(node, visitNode);
  };
  ts.forEachChild(root, visitNode);
  return matches;
}

export function getLocation(node: ts.Node): string {
  const sourceFile = node.getSourceFile();
  return `${sourceFile.fileName.replace(/^\//, '')}:${sourceFile.getLineAndCharacterOfPosition(node.getStart()).line + 1}`;
}

function getReturnedExpressions(declaration: ts.Node): ts.Expression[] {
  const body = (declaration as ts.FunctionDeclaration).body;
  if (!body) return [];
  if (!ts.isBlock(body)) return [body];
  const returnStatements = findNodes(body, ts.isReturnStatement, (node) => !ts.isFunctionLike(node));
  return returnStatements.flatMap((statement) => statement.expression ?? []);
}

export function createValueResolver(checker: ts.TypeChecker) {
  function getDeclaration(identifier: ts.Identifier) {
    const symbol = ts.isShorthandPropertyAssignment(identifier.parent)
      ? checker.getShorthandAssignmentValueSymbol(identifier.parent)
      : checker.getSymbolAtLocation(identifier);
    const isImported = symbol && symbol.flags & ts.SymbolFlags.Alias;
    const declaration = (isImported ? checker.getAliasedSymbol(symbol) : symbol)?.valueDeclaration;
    return declaration && ts.isVariableDeclaration(declaration) ? declaration.initializer : declaration;
  }

  function getSources(node: ts.Node): ts.Node[] {
    if (ts.isParenthesizedExpression(node) || ts.isAsExpression(node) || ts.isSatisfiesExpression(node))
      return [node.expression];
    if (ts.isConditionalExpression(node)) return [node.whenTrue, node.whenFalse];
    if (ts.isIdentifier(node)) return [getDeclaration(node) ?? []].flat();
    if (ts.isCallExpression(node) && ts.isIdentifier(node.expression)) {
      const callee = getDeclaration(node.expression);
      return callee ? getReturnedExpressions(callee) : [];
    }
    return [];
  }

  /** Follows variables, imports, conditionals and function returns to every expression that `node` can evaluate to. */
  function resolveValues(node: ts.Node, ancestors: ts.Node[] = []): ts.Node[] {
    if (ancestors.includes(node)) return [];
    const sources = getSources(node);
    return sources.length === 0 ? [node] : sources.flatMap((source) => resolveValues(source, [...ancestors, node]));
  }

  /** Of a template literal, only the text after the last substitution is known. */
  function resolveStrings(node: ts.Node): string[] {
    return resolveValues(node).map((value) => {
      if (ts.isStringLiteralLike(value)) return value.text;
      return (ts.isTemplateExpression(value) && value.templateSpans.at(-1).literal.text) || UNKNOWN_NAME;
    });
  }

  /** Also looks in spread objects. Returns no value when `object` lacks the property. */
  function resolveProperty(object: ts.ObjectLiteralExpression, name: string): ts.Node[] {
    for (const property of [...object.properties].reverse()) {
      if (ts.isSpreadAssignment(property)) {
        const spreadObjects = resolveValues(property.expression).filter(ts.isObjectLiteralExpression);
        const values = spreadObjects.flatMap((spreadObject) => resolveProperty(spreadObject, name));
        if (values.length > 0) return values;
      } else if (property.name.getText() === name) {
        return resolveValues(ts.isPropertyAssignment(property) ? property.initializer : property.name);
      }
    }
    return [];
  }

  return { resolveValues, resolveStrings, resolveProperty };
}

export type ValueResolver = ReturnType<typeof createValueResolver>;
