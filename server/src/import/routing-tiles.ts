import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdir, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { mergeOsmFiles } from './osm-merge';
import { OperatorError } from '../command';
import { createBuildConfig } from '../routing/valhalla-config';

function getBuilderPath(): string {
  const packageDirectory = path.dirname(createRequire(import.meta.url).resolve('@valhallajs/valhallajs'));
  return path.join(packageDirectory, process.platform, process.arch, 'valhalla_build_tiles');
}

/** Runs Valhalla's builder directly, because the package's wrapper exits with 0 after a crash. */
async function runBuilder(
  filePath: string,
  tileDirectory: string,
  onProgress: (message: string) => void,
): Promise<void> {
  const config = JSON.stringify(createBuildConfig(tileDirectory));
  const builder = spawn(getBuilderPath(), ['--inline-config', config, filePath]);
  createInterface(builder.stdout).on('line', (line) => {
    const step = /\[TIMING\] \S*::(.*)|\[ERROR\] (.*)/.exec(line);
    if (step) onProgress(`Building roads: ${step[1] ?? step[2]}`);
  });
  createInterface(builder.stderr).on('line', onProgress);

  const [exitCode, signal] = await once(builder, 'close');
  if (exitCode !== 0) {
    throw new OperatorError(
      `valhalla_build_tiles ended with ${signal ?? `status ${exitCode}`}. Check that the files contain roads.`,
    );
  }
  const fileNames = await readdir(tileDirectory, { recursive: true });
  if (!fileNames.some((name) => name.endsWith('.gph')))
    throw new OperatorError('The files contain no roads for cars.');
}

/** Merges several files first, because Valhalla duplicates the roads that they share and then misroutes. */
export async function buildRoutingTiles(
  filePaths: string[],
  tileDirectory: string,
  onProgress: (message: string) => void,
): Promise<void> {
  const [firstPath] = filePaths;
  if (firstPath && filePaths.length === 1) return runBuilder(firstPath, tileDirectory, onProgress);

  const mergedPath = path.join(tileDirectory, 'merged.osm.pbf');
  await mergeOsmFiles(filePaths, mergedPath, onProgress);
  await runBuilder(mergedPath, tileDirectory, onProgress);
  await rm(mergedPath);
}
