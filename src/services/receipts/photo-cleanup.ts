import { z } from 'zod';

import { selectPhotoIds } from '@/db/backup-photos';
import { LOCAL_COPY_DAYS } from '@/lib/backup/backup-state';
import { DAY_MS } from '@/lib/calendar-date';
import { getPhotoFileName } from '@/lib/file-name';

import { getRestoreStatus } from '../backup/restore-backup';
import type { ServiceContext } from '../context';
import { readJsonPreference, writeJsonPreference } from '../json-preferences';

/** Longer than a replaced backup can be brought back, since that can refer to the photo again. */
const RETENTION_MS = 2 * LOCAL_COPY_DAYS * DAY_MS;

/** Kept outside the database, which a restore replaces. */
const ORPHANS_KEY = 'orphaned-photos';

/** Maps a file's name to the time at which it was first found without an entry. */
const orphansSchema = z.record(z.string(), z.number());

async function listOrphanedFileNames({ ports, database }: ServiceContext): Promise<string[]> {
  const fileNames = await ports.photoFiles.listFileNames();
  const referencedNames = new Set((await database.runQuery(selectPhotoIds)).map(getPhotoFileName));
  return fileNames.filter((fileName) => !referencedNames.has(fileName));
}

/** Deletes the photos that every run of the last `RETENTION_MS` has found without an entry. */
export async function deleteOrphanedPhotos(context: ServiceContext) {
  const { device, photoFiles } = context.ports;
  const nowMs = device.getNowMs();
  const knownOrphans = (await readJsonPreference(context, ORPHANS_KEY, orphansSchema)) ?? {};

  // The records that Undo returns to can refer to a photo that no run has seen referenced.
  if ((await getRestoreStatus(context))?.undoDeadlineMs) return;

  const remainingOrphans: typeof knownOrphans = {};
  for (const fileName of await listOrphanedFileNames(context)) {
    const orphanedAtMs = knownOrphans[fileName] ?? nowMs;
    if (nowMs - orphanedAtMs < RETENTION_MS) remainingOrphans[fileName] = orphanedAtMs;
    else await photoFiles.deleteFile(fileName);
  }
  await writeJsonPreference(context, ORPHANS_KEY, remainingOrphans);
}
