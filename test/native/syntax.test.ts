import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { describe, expect, test } from 'vitest';

registerDynamicLanguage({ kotlin, swift });

/** The parser marks unexpected text as ERROR, and inserts an empty token where one is missing. */
function listErrorLines(node: SgNode): number[] {
  const isError = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isError ? [node.range().start.line + 1] : node.children().flatMap(listErrorLines);
}

describe.each([
  { language: 'swift', extension: '.swift' },
  { language: 'kotlin', extension: '.kt' },
])('$language', ({ language, extension }) => {
  const filePaths = readdirSync('modules', { recursive: true, encoding: 'utf8' }).filter(
    (filePath) => path.extname(filePath) === extension,
  );

  test.each(filePaths)('%s has no syntax error', (filePath) => {
    const source = readFileSync(path.join('modules', filePath), 'utf8');

    expect(listErrorLines(parse(language, source).root())).toEqual([]);
  });

  test('the parser detects a missing brace', () => {
    expect(listErrorLines(parse(language, 'class Outer {\n  class Inner {\n}\n').root())).not.toEqual([]);
  });
});
