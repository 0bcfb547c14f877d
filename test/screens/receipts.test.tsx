import { screen, waitFor } from '@testing-library/react-native';

import { moneyEntries } from '@/db/schema/money';
import { addEntry } from '@test/factories';
import { TODAY } from '@test/fakes/device';
import { layOutReceipt, MUSIC_SHOP_ROWS } from '@test/receipts/receipt-layout';
import { createTestContext, type TestContext } from '@test/test-context';

import { advanceTime, answerPicker, expectText, renderApp, tapControl, typeText } from './render-app';

const FORM_PATH = '/money/entry-form?kind=expense';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext({ tier: 'free' });
});

async function takeOldestRequest() {
  const { openRequests } = context.ports.textRecognizer;
  await waitFor(() => expect(openRequests).not.toHaveLength(0));
  return openRequests.shift()!;
}

async function finishScan(rows = MUSIC_SHOP_ROWS) {
  (await takeOldestRequest()).resolveRequest(layOutReceipt(rows));
  await advanceTime();
}

async function chooseReceiptOption(label: string) {
  await tapControl('Receipt options');
  await tapControl(label);
}

/** Taps Save, and returns the only stored entry. */
async function saveExpense() {
  await tapControl('Save');
  return context.database.runQuery((db) => db.select().from(moneyEntries).get());
}

describe('receipts', () => {
  test('the quick action makes an expense from a photo', async () => {
    await renderApp(context, '/venues');
    await tapControl('Quick actions');

    await tapControl('Scan receipt');
    await tapControl('Take photo');
    await finishScan();

    expect(await saveExpense()).toMatchObject({
      amountCents: 3_248,
      date: '2027-05-27',
      vendor: 'Eastside Music',
      receiptPhotoId: expect.any(String),
    });
  });

  test('the camera does not open again when the form returns to Expense', async () => {
    await renderApp(context, `${FORM_PATH}&start=scan`);
    await tapControl('Take photo');

    await tapControl('Tips');
    await tapControl('Expense');

    expect(screen).toHavePathname('/money/entry-form');
  });

  test('a scan keeps what was entered while it ran', async () => {
    await renderApp(context, FORM_PATH);
    await tapControl('Choose a photo');
    await typeText('Amount', '40');
    await tapControl(/^Date/);
    await answerPicker(context, TODAY);

    await finishScan();

    expect(await saveExpense()).toMatchObject({ amountCents: 4_000, date: TODAY, vendor: 'Eastside Music' });
  });

  test('a scan keeps the values of a stored expense', async () => {
    const values = { amountCents: 2_500, date: '2027-06-01', vendor: 'Fret Doctor' };
    await renderApp(context, `/money/entry-form?id=${await addEntry(context, values)}`);

    await tapControl('Choose a photo');
    await finishScan();

    expect(await saveExpense()).toMatchObject({ ...values, receiptPhotoId: expect.any(String) });
  });

  test('another photo replaces every value of the first', async () => {
    await renderApp(context, FORM_PATH);
    await tapControl('Choose a photo');
    await finishScan();

    await chooseReceiptOption('Choose another photo');
    await finishScan(['06/02/2027', 'Total  9.72']);

    expect(await saveExpense()).toMatchObject({ amountCents: 972, date: '2027-06-02', vendor: '' });
  });

  test('the scan of a removed photo fills nothing', async () => {
    await renderApp(context, FORM_PATH);
    await tapControl('Choose a photo');
    await chooseReceiptOption('Remove receipt');

    await finishScan();

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
  });

  test('Undo brings back a removed receipt', async () => {
    await renderApp(context, `/money/entry-form?id=${await addEntry(context, { receiptPhotoId: 'photo' })}`);
    await chooseReceiptOption('Remove receipt');

    await tapControl('Undo');

    expect(await saveExpense()).toMatchObject({ receiptPhotoId: 'photo' });
  });

  test('a denied camera links to Settings, and the expense is saved by hand', async () => {
    context.ports.photoCapture.cameraPermission.status = 'denied';
    await renderApp(context, `${FORM_PATH}&start=scan`);
    await expectText('Open Settings');

    await tapControl('Not now');
    await typeText('Amount', '12');

    expect(await saveExpense()).toMatchObject({ amountCents: 1_200, receiptPhotoId: null });
  });

  test('a replacement that cannot be written leaves the earlier photo', async () => {
    jest.spyOn(context.ports.photoFiles, 'writeFile').mockRejectedValue(new Error('ENOSPC'));
    await renderApp(context, `/money/entry-form?id=${await addEntry(context, { receiptPhotoId: 'photo' })}`);

    await chooseReceiptOption('Choose another photo');

    await expectText(/The photo couldn’t be saved/);
    expect(await saveExpense()).toMatchObject({ receiptPhotoId: 'photo' });
  });

  test('the photo stays attached when recognition fails', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    await renderApp(context, FORM_PATH);
    await tapControl('Choose a photo');

    (await takeOldestRequest()).rejectRequest(new Error('The engine ran out of memory.'));
    await typeText('Amount', '12');

    await expectText('Couldn’t read it');
    expect(await saveExpense()).toMatchObject({ amountCents: 1_200, receiptPhotoId: expect.any(String) });
  });

  test('a stored receipt opens full screen', async () => {
    await context.ports.photoFiles.writeFile('photo.jpg', new Uint8Array());
    await renderApp(context, `/money/entry-form?id=${await addEntry(context, { receiptPhotoId: 'photo' })}`);

    await tapControl('Receipt attached');

    expect(await screen.findByLabelText('Photo of the receipt')).toHaveProp('source', [
      { uri: 'file:///photo.jpg' },
    ]);
  });

  test('a receipt whose file is gone says so', async () => {
    await renderApp(context, `/money/entry-form?id=${await addEntry(context, { receiptPhotoId: 'photo' })}`);

    await expectText('Photo missing');
  });
});
