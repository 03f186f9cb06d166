import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

const LANGUAGES_BY_EXTENSION = { '.swift': 'swift', '.kt': 'kotlin' };

registerDynamicLanguage({ kotlin, swift });

const sourcePaths = ['modules', 'plugins']
  .filter(existsSync)
  .flatMap((directory) =>
    readdirSync(directory, { recursive: true }).map((name) => path.join(directory, name)),
  )
  .filter((sourcePath) => path.extname(sourcePath) in LANGUAGES_BY_EXTENSION);

function collectSyntaxErrors(node) {
  const { start, end } = node.range();
  const position = `${start.line + 1}:${start.column + 1}`;
  if (node.kind() === 'ERROR') return [`ERROR at ${position}`];
  // The parser recovers from a missing token by inserting a node of zero length.
  if (start.index === end.index) return [`MISSING ${node.kind()} at ${position}`];
  return node.children().flatMap(collectSyntaxErrors);
}

function findSyntaxErrors(language, source) {
  return collectSyntaxErrors(parse(language, source).root());
}

it.each(sourcePaths)('parses %s', (sourcePath) => {
  const language = LANGUAGES_BY_EXTENSION[path.extname(sourcePath)];

  expect(findSyntaxErrors(language, readFileSync(sourcePath, 'utf8'))).toEqual([]);
});

it.each([
  ['ERROR', 'swift', 'func add() { let = = 1 }'],
  ['MISSING', 'swift', 'func add(value: Int { }'],
  ['ERROR', 'kotlin', 'fun add() { val = = 1 }'],
  ['MISSING', 'kotlin', 'fun add(value: Int { }'],
])('detects a node of type %s in invalid %s', (nodeType, language, source) => {
  expect(findSyntaxErrors(language, source)).toContainEqual(expect.stringContaining(nodeType));
});
