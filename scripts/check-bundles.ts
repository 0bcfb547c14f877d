// Checks the output of `npm run export` against bundle-rules.ts, and prints its sizes.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { listForbiddenSources } from './bundle-rules';

const OUTPUT_DIRECTORY = 'dist';
/** The pages of the DOM components, with their scripts. */
const DOM_DIRECTORY = 'www.bundle';

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, filePath), 'utf8'));
}

function formatTotalSize(filePaths: string[]): string {
  const totalBytes = [...new Set(filePaths)]
    .map((filePath) => statSync(path.join(OUTPUT_DIRECTORY, filePath)).size)
    .reduce((sum, sizeBytes) => sum + sizeBytes, 0);
  return `${(totalBytes / 1e6).toFixed(2)} MB`;
}

const platforms = Object.entries(readJson<ExportMetadata>('metadata.json').fileMetadata);

console.table(
  platforms.map(([platform, { bundle, assets }]) => {
    const assetPaths = assets.map((asset) => asset.path);
    return {
      platform,
      JavaScript: formatTotalSize([bundle]),
      'DOM components': formatTotalSize(
        assetPaths.filter((assetPath) => assetPath.startsWith(DOM_DIRECTORY)),
      ),
      assets: formatTotalSize(assetPaths.filter((assetPath) => !assetPath.startsWith(DOM_DIRECTORY))),
    };
  }),
);

// The platforms' own maps are named, so that an export without --source-maps fails instead of passing.
const sourceMapPaths = new Set([
  ...platforms.map(([, { bundle }]) => path.normalize(`${bundle}.map`)),
  ...readdirSync(OUTPUT_DIRECTORY, { recursive: true, encoding: 'utf8' }).filter((name) =>
    name.endsWith('.map'),
  ),
]);
const sources = [
  ...new Set([...sourceMapPaths].flatMap((mapPath) => readJson<{ sources: string[] }>(mapPath).sources)),
];
const forbiddenSources = listForbiddenSources(sources);

if (forbiddenSources.length > 0) {
  console.error(`The production bundles must not hold:\n${forbiddenSources.join('\n')}`);
  process.exitCode = 1;
} else {
  console.log(
    `${sources.length} modules in ${sourceMapPaths.size} bundles: no development code or unused font.`,
  );
}
