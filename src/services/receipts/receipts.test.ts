import { beforeEach, describe, expect, test, vi } from 'vitest';

import { insertRestore } from '@/db/backup';
import { DAY_MS } from '@/lib/calendar-date';
import { MAX_PHOTO_BYTES } from '@/lib/receipts/photo-size';
import { addEntry } from '@test/factories';
import { layOutReceipt, MUSIC_SHOP_ROWS } from '@test/receipts/receipt-layout';
import { createTestContext, type TestContext } from '@test/test-context';

import { deleteEntry } from '../money/entries';
import { updateSettings } from '../settings';
import { deleteOrphanedPhotos } from './photo-cleanup';
import { startPhotoCleanupJob } from './photo-cleanup-job';
import { getReceiptPhotoUri, storeReceiptPhoto } from './photos';
import { scanReceipt } from './scan';

const PHOTO_ID = 'photo';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function storePhoto() {
  await storeReceiptPhoto(context, PHOTO_ID, await context.ports.photoCapture.pickPhoto());
}

function listStoredPhotos(): string[] {
  return [...context.ports.photoFiles.files.values()].map((bytes) => new TextDecoder().decode(bytes));
}

describe('storing a photo', () => {
  test('reduces it to 3 megapixels', async () => {
    await storePhoto();

    expect(listStoredPhotos()).toEqual(['1500x2000']);
  });

  test('does not enlarge a small one', async () => {
    Object.assign(context.ports.photoCapture.nextPhoto, { width: 600, height: 2_400 });

    await storePhoto();

    expect(listStoredPhotos()).toEqual(['600x2400']);
  });

  test('keeps its size when full resolution is on', async () => {
    await updateSettings(context, { keepsFullResolution: true });

    await storePhoto();

    expect(listStoredPhotos()).toEqual(['3000x4000']);
  });

  test('refuses one over 25 MB, naming the limit', async () => {
    context.ports.photoCapture.nextPhoto.sizeBytes = MAX_PHOTO_BYTES + 1;

    await expect(storePhoto()).rejects.toThrow('up to 25 MB');
  });

  test('refuses one that grows past 25 MB as a JPEG', async () => {
    vi.spyOn(context.ports.photoCapture, 'encodeJpeg').mockResolvedValue(new Uint8Array(MAX_PHOTO_BYTES + 1));

    await expect(storePhoto()).rejects.toThrow('up to 25 MB');
  });

  test('explains a file that is no image', async () => {
    context.ports.photoCapture.nextPhoto.isImage = false;

    await expect(storePhoto()).rejects.toThrow('couldn’t be opened');
  });

  test('explains a failed write', async () => {
    vi.spyOn(context.ports.photoFiles, 'writeFile').mockRejectedValue(new Error('ENOSPC'));

    await expect(storePhoto()).rejects.toThrow('Free up some space');
  });

  test.each([true, false])('deletes the original when isImage is %s', async (isImage) => {
    context.ports.photoCapture.nextPhoto.isImage = isImage;

    await Promise.allSettled([storePhoto()]);

    expect(context.ports.photoCapture.temporaryPhotos.size).toBe(0);
  });
});

test('a photo id cannot name a file in another directory', async () => {
  await context.ports.photoFiles.writeFile('../other.jpg', new Uint8Array());

  expect(await getReceiptPhotoUri(context, '../other')).toBeNull();
});

describe('a scan', () => {
  async function scanRows(rows: string[]) {
    vi.spyOn(context.ports.textRecognizer, 'recognizeText').mockResolvedValue(layOutReceipt(rows));
    await storePhoto();
    return scanReceipt(context, PHOTO_ID);
  }

  test('returns values for the form', async () => {
    expect(await scanRows(MUSIC_SHOP_ROWS)).toEqual({
      amountCents: '32.48',
      date: '2027-05-27',
      vendor: 'Eastside Music',
    });
  });

  test.each([
    ["JOE'S BBQ", "Joe's BBQ"],
    ['deLuca Pianos', 'deLuca Pianos'],
  ])('spells %s as %s', async (printedName, expectedName) => {
    expect((await scanRows([printedName])).vendor).toBe(expectedName);
  });

  test('takes the spelling and category of the last expense at that vendor', async () => {
    await addEntry(context, { vendor: 'East Side Music', category: 'gear', date: '2027-03-01' });
    await addEntry(context, { vendor: 'Eastside music', category: 'repairs', date: '2027-01-01' });

    expect(await scanRows(MUSIC_SHOP_ROWS)).toMatchObject({ vendor: 'East Side Music', category: 'gear' });
  });

  test('reads a date in the order of the phone’s region', async () => {
    context.ports.device.locale = { ...context.ports.device.locale, languageTag: 'en-GB' };

    expect((await scanRows(['03/04/2027'])).date).toBe('2027-04-03');
  });

  test('ignores a date after tomorrow', async () => {
    expect((await scanRows(['06/13/2027'])).date).toBeUndefined();
  });
});

describe('cleanup', () => {
  async function cleanUpAfterDays(dayCount: number) {
    context.ports.device.nowMs += dayCount * DAY_MS;
    await deleteOrphanedPhotos(context);
  }

  beforeEach(async () => {
    await storePhoto();
    await cleanUpAfterDays(0);
  });

  test('at launch deletes a photo that has had no entry for 28 days', async () => {
    await cleanUpAfterDays(27);
    context.ports.device.nowMs += DAY_MS;

    startPhotoCleanupJob(context);

    await vi.waitFor(() => expect(listStoredPhotos()).toHaveLength(0));
  });

  test('keeps a photo that has had no entry for 27 days', async () => {
    await cleanUpAfterDays(27);

    expect(listStoredPhotos()).toHaveLength(1);
  });

  test('keeps the photo of an entry', async () => {
    await addEntry(context, { receiptPhotoId: PHOTO_ID });

    await cleanUpAfterDays(365);

    expect(listStoredPhotos()).toHaveLength(1);
  });

  test('starts counting again when a photo has had an entry in between', async () => {
    const entryId = await addEntry(context, { receiptPhotoId: PHOTO_ID });
    await cleanUpAfterDays(10);
    await deleteEntry(context, entryId);

    await cleanUpAfterDays(20);

    expect(listStoredPhotos()).toHaveLength(1);
  });

  test('deletes nothing while a restore can be undone', async () => {
    const restoredAtMs = context.ports.device.nowMs + 27 * DAY_MS;
    await context.database.runTransaction((db) =>
      insertRestore(db, { restoredAtMs, undoFileName: 'copy', staleRevision: null }),
    );

    await cleanUpAfterDays(28);

    expect(listStoredPhotos()).toHaveLength(1);
  });
});
