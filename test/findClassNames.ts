import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import ts from 'typescript';

const CLASS_HOLDER_NAME = /class_?name/i;
/** Identifies a class list in a constant whose name does not match `CLASS_HOLDER_NAME`. */
const COMMON_UTILITY = /(^|\s)(bg|border|rounded|h|w|min-h|min-w)-[a-z0-9]/;

/** Whether the value of `node` becomes that of an attribute, property or variable for classes. */
function isAssignedToClassHolder(node: ts.Node): boolean {
  const { parent } = node;
  if (
    ts.isJsxAttribute(parent) ||
    ts.isPropertyAssignment(parent) ||
    ts.isVariableDeclaration(parent) ||
    ts.isBindingElement(parent)
  ) {
    return CLASS_HOLDER_NAME.test(parent.name.getText());
  }
  const isValueOfParent =
    ts.isJsxExpression(parent) ||
    ts.isConditionalExpression(parent) ||
    ts.isParenthesizedExpression(parent) ||
    ts.isTemplateExpression(parent) ||
    ts.isTemplateSpan(parent);
  return isValueOfParent && isAssignedToClassHolder(parent);
}

function collectClassNames(node: ts.Node): string[] {
  if (ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node)) {
    const isClassList = isAssignedToClassHolder(node) || COMMON_UTILITY.test(node.text);
    return isClassList ? (node.text.match(/\S+/g) ?? []) : [];
  }
  return node.getChildren().flatMap(collectClassNames);
}

/** Returns each NativeWind class that the components under `directory` use, once. */
export function findClassNames(directory: string): string[] {
  const classNames = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.tsx') && !path.endsWith('.test.tsx'))
    .flatMap((path) => {
      const text = readFileSync(join(directory, path), 'utf8');
      return collectClassNames(ts.createSourceFile(path, text, ts.ScriptTarget.Latest, true));
    });
  return [...new Set(classNames)];
}
