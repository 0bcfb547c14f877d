import { concatBytes } from '@noble/hashes/utils.js';
import { Deflate, Inflate } from 'fflate';

// Sized to take a few milliseconds each without a JIT.
const DEFLATE_SLICE_BYTES = 8_192;
const INFLATE_SLICE_BYTES = 4_096;

/** Awaited after each slice, so that the JavaScript thread can handle touches and renders. */
type WaitUntilIdle = () => Promise<void>;

async function pipeSlices(
  stream: Deflate | Inflate,
  input: Uint8Array,
  sliceBytes: number,
  waitUntilIdle: WaitUntilIdle,
) {
  const chunks: Uint8Array[] = [];
  stream.ondata = (chunk) => chunks.push(chunk);
  for (let offset = 0; offset < input.length; offset += sliceBytes) {
    const endOffset = offset + sliceBytes;
    stream.push(input.subarray(offset, endOffset), endOffset >= input.length);
    await waitUntilIdle();
  }
  return concatBytes(...chunks);
}

export function compressBytes(bytes: Uint8Array, waitUntilIdle: WaitUntilIdle): Promise<Uint8Array> {
  return pipeSlices(new Deflate({ level: 1 }), bytes, DEFLATE_SLICE_BYTES, waitUntilIdle);
}

export function decompressBytes(bytes: Uint8Array, waitUntilIdle: WaitUntilIdle): Promise<Uint8Array> {
  return pipeSlices(new Inflate(), bytes, INFLATE_SLICE_BYTES, waitUntilIdle);
}
