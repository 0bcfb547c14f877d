import { expect, test } from 'vitest';

import { createNodeRecognizer } from '@test/receipts/node-recognizer';
import { layOutReceipt, MUSIC_SHOP_ROWS } from '@test/receipts/receipt-layout';
import { drawReceiptPhoto } from '@test/receipts/receipt-photo';

import { parseReceipt } from '../../receipt-parser';

const recognizeJpeg = await createNodeRecognizer();

test.each([
  ['that is tilted', { tiltDegrees: 14 }],
  ['that lies sideways', { tiltDegrees: 90 }],
  ['with faded ink in a shadow', { inkOpacity: 0.45, shadowOpacity: 0.55 }],
  ['on a wooden table', { tableColor: '#a07a50', grainOpacity: 0.8 }],
  ['on a light, patterned table', { tableColor: '#d8d2c4', grainOpacity: 0.5 }],
])('reads the total of a receipt %s', (_, conditions) => {
  const lines = recognizeJpeg(drawReceiptPhoto(layOutReceipt(MUSIC_SHOP_ROWS), conditions));

  expect(parseReceipt(lines, 'MDY').totalCents).toBe(3_248);
});
