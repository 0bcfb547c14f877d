import path from 'node:path';

import { fontFamilies } from '@/theme/typography';

const PRODUCTION_SOURCE = /^\/(index\.ts$|(src|assets|node_modules)\/)/;
const UNIT_TEST_SOURCE = /^\/src\/.*\.test\.tsx?$/;
const FONT_SOURCE = /\.(ttf|otf)$/;
const EXPECTED_FONT_NAMES = [...Object.values(fontFamilies), 'Feather'];

function isGeneratedByMetro(source: string): boolean {
  return source === '__prelude__' || source.startsWith('\0');
}

function isAllowedSource(source: string): boolean {
  if (FONT_SOURCE.test(source)) return EXPECTED_FONT_NAMES.includes(path.parse(source).name);
  return PRODUCTION_SOURCE.test(source) && !UNIT_TEST_SOURCE.test(source);
}

/**
 * Returns the `sources` of a source map that a production bundle must not hold. A file's entry is its
 * path from the project's root.
 */
export function listForbiddenSources(sources: string[]): string[] {
  return sources.filter((source) => !isGeneratedByMetro(source) && !isAllowedSource(source));
}
