import Kotlin from '@tree-sitter-grammars/tree-sitter-kotlin';
import Parser from 'tree-sitter';
import Swift from 'tree-sitter-swift';

const LANGUAGES = { swift: Swift, kt: Kotlin };

/** @param {'swift' | 'kt'} extension */
export function parse(extension, source) {
  const parser = new Parser();
  parser.setLanguage(LANGUAGES[extension]);
  return parser.parse(source).rootNode;
}

export function syntaxErrors(node) {
  if (!node.hasError && !node.isMissing) return [];
  const inner = node.children.flatMap(syntaxErrors);
  return inner.length > 0 ? inner : [`line ${node.startPosition.row + 1}: ${node.text.slice(0, 80)}`];
}
