import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

import { splitIntoChunks } from '../collections';
import { SECRET_BYTE_COUNT } from './credentials';

const HEX_ALPHABET = '0123456789abcdef';
/** Crockford's Base32, which leaves out I, L, O and U. */
const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CHECKSUM_BYTE_COUNT = 4;
const CODE_LENGTH = 32;
const GROUP_LENGTH = 4;

/** Writes the bits of `text` in another alphabet. The size of each alphabet is a power of two. */
function convertAlphabet(text: string, sourceAlphabet: string, targetAlphabet: string): string {
  const bits = [...text].flatMap((character) => [
    ...sourceAlphabet.indexOf(character).toString(2).padStart(Math.log2(sourceAlphabet.length), '0'),
  ]);
  return splitIntoChunks(bits, Math.log2(targetAlphabet.length))
    .map((digitBits) => targetAlphabet[parseInt(digitBits.join(''), 2)])
    .join('');
}

function encodeSecret(secret: string): string {
  const checksum = bytesToHex(sha256(hexToBytes(secret)).subarray(0, CHECKSUM_BYTE_COUNT));
  return convertAlphabet(secret + checksum, HEX_ALPHABET, CODE_ALPHABET);
}

function decodeSecret(code: string): string {
  return convertAlphabet(code, CODE_ALPHABET, HEX_ALPHABET).slice(0, 2 * SECRET_BYTE_COUNT);
}

function normalizeCode(text: string): string {
  return text
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

function findCodeError(code: string): string | null {
  if (code === '') return 'Enter your recovery code.';
  if (code.length !== CODE_LENGTH) {
    return `A recovery code has ${CODE_LENGTH} letters and numbers. This one has ${code.length}.`;
  }
  const isValid =
    [...code].every((character) => CODE_ALPHABET.includes(character)) &&
    encodeSecret(decodeSecret(code)) === code;
  return isValid ? null : 'There’s a typo in this code. Check it against the one you saved.';
}

/** Eight groups of four characters, joined by dashes. */
export function formatRecoveryCode(secret: string): string {
  return splitIntoChunks([...encodeSecret(secret)], GROUP_LENGTH)
    .map((group) => group.join(''))
    .join('-');
}

/** Parses a typed recovery code to its secret. */
export const recoveryCodeField = z
  .string()
  .transform(normalizeCode)
  .superRefine((code, refinement) => {
    const message = findCodeError(code);
    if (message) refinement.addIssue({ code: 'custom', message });
  })
  .transform(decodeSecret);
