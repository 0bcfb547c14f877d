import { strToU8, zlibSync } from 'fflate';

import type { GrayImage } from '@/lib/receipts/ocr/gray-image';

const SIGNATURE = [0x89, ...strToU8('PNG\r\n\x1a\n')];
/** 8 bits a pixel, gray, deflate, standard filters, not interlaced. */
const GRAY_FORMAT = [8, 0, 0, 0, 0];
const CRC_POLYNOMIAL = 0xedb88320;

function encodeUint32(value: number): number[] {
  return [24, 16, 8, 0].map((shift) => (value >>> shift) & 0xff);
}

function calculateCrc32(bytes: number[]): number {
  let crc = -1;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit++) crc = crc & 1 ? (crc >>> 1) ^ CRC_POLYNOMIAL : crc >>> 1;
  }
  return ~crc;
}

function buildChunk(type: string, data: number[]): number[] {
  const content = [...strToU8(type), ...data];
  return [...encodeUint32(data.length), ...content, ...encodeUint32(calculateCrc32(content))];
}

/** Sample data is generated in Node, in a browser and on a phone, which have no image encoder in common. */
export function encodePng({ pixels, width, height }: GrayImage): Uint8Array {
  // Each row starts with its filter type, which is 0 for none.
  const rows = new Uint8Array((width + 1) * height);
  for (let y = 0; y < height; y++) rows.set(pixels.subarray(y * width, (y + 1) * width), y * (width + 1) + 1);
  return Uint8Array.from([
    ...SIGNATURE,
    ...buildChunk('IHDR', [...encodeUint32(width), ...encodeUint32(height), ...GRAY_FORMAT]),
    ...buildChunk('IDAT', [...zlibSync(rows, { level: 1 })]),
    ...buildChunk('IEND', []),
  ]);
}
