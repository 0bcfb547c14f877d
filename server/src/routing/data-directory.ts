import { existsSync, realpathSync } from 'node:fs';
import { mkdir, readdir, rename, rm, symlink } from 'node:fs/promises';
import path from 'node:path';

// Each import builds a directory of its own, and the symbolic link names the one in service.
const ACTIVE_LINK_NAME = 'current';
const TILE_DIRECTORY_NAME = /^tiles-\d{13}$/;

/** Returns undefined before the first import. */
export function findActiveTileDirectory(dataDirectory: string): string | undefined {
  const linkPath = path.join(dataDirectory, ACTIVE_LINK_NAME);
  return existsSync(linkPath) ? realpathSync(linkPath) : undefined;
}

/** Deletes the tile directories that are out of service, and creates an empty one. */
export async function createTileDirectory(dataDirectory: string): Promise<string> {
  await mkdir(dataDirectory, { recursive: true });
  const activeName = path.basename(findActiveTileDirectory(dataDirectory) ?? '');
  for (const name of await readdir(dataDirectory)) {
    if (TILE_DIRECTORY_NAME.test(name) && name !== activeName) {
      await rm(path.join(dataDirectory, name), { recursive: true });
    }
  }
  const tileDirectory = path.join(dataDirectory, `tiles-${Date.now()}`);
  await mkdir(tileDirectory);
  return tileDirectory;
}

/** Puts `tileDirectory` in service atomically. */
export async function activateTileDirectory(tileDirectory: string): Promise<void> {
  const stagedLinkPath = path.join(tileDirectory, ACTIVE_LINK_NAME);
  await symlink(path.basename(tileDirectory), stagedLinkPath);
  await rename(stagedLinkPath, path.join(path.dirname(tileDirectory), ACTIVE_LINK_NAME));
}
