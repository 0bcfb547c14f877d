import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

const LINE_FEED = 0x0a;

/** One line of JSON, then `body`. JSON.stringify escapes every line feed within `manifest`. */
export function encodeContainer(manifest: object, body: Uint8Array = new Uint8Array()): Uint8Array {
  return concatBytes(utf8ToBytes(`${JSON.stringify(manifest)}\n`), body);
}

export function decodeContainer(bytes: Uint8Array): { manifest: unknown; body: Uint8Array } {
  const lineFeedIndex = bytes.indexOf(LINE_FEED);
  return {
    manifest: JSON.parse(new TextDecoder().decode(bytes.subarray(0, lineFeedIndex))),
    body: bytes.slice(lineFeedIndex + 1),
  };
}
