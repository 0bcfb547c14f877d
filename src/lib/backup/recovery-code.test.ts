import { hkdfSync } from 'node:crypto';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { deriveCredentials } from './credentials';
import { formatRecoveryCode, recoveryCodeField } from './recovery-code';

const SECRET = '000102030405060708090a0b0c0d0e0f';
const CODE = '000G-40R4-0M30-E209-185G-R38E-1YZ4-BJS6';

function getErrorMessage(text: string): string | undefined {
  return recoveryCodeField.safeParse(text).error?.issues[0]?.message;
}

test('formats a secret as in the first release', () => {
  expect(formatRecoveryCode(SECRET)).toBe(CODE);
});

test('parses the code of any secret', () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 16, maxLength: 16 }), (bytes) => {
      const secret = Buffer.from(bytes).toString('hex');
      expect(recoveryCodeField.parse(formatRecoveryCode(secret))).toBe(secret);
    }),
  );
});

test.each([
  ['lower case', CODE.toLowerCase()],
  ['no dashes', CODE.replaceAll('-', '')],
  ['spaces and line breaks', ` ${CODE.replaceAll('-', ' \n')} `],
  ['typographic dashes', CODE.replaceAll('-', '–')],
  ['O for zero and l for one', CODE.replaceAll('0', 'O').replaceAll('1', 'l')],
])('accepts a code typed with %s', (_, text) => {
  expect(recoveryCodeField.parse(text)).toBe(SECRET);
});

test('reports every wrong character as a typo', () => {
  const characters = [...CODE.replaceAll('-', '')];
  const mistypedCodes = characters.flatMap((character, index) =>
    [...'0123456789ABCDEFGHJKMNPQRSTUVWXYZ'.replace(character, '')].map((typo) =>
      characters.with(index, typo).join(''),
    ),
  );

  expect(mistypedCodes.filter((code) => !getErrorMessage(code)?.includes('typo'))).toEqual([]);
});

test('counts the characters of a short code', () => {
  expect(getErrorMessage(CODE.slice(0, -1))).toBe(
    'A recovery code has 32 letters and numbers. This one has 31.',
  );
});

test('derives the token and the key with HKDF under separate labels', () => {
  const deriveHex = (label: string) =>
    Buffer.from(hkdfSync('sha256', Buffer.from(SECRET, 'hex'), '', label, 32)).toString('hex');

  const { token, key } = deriveCredentials(SECRET);

  expect(token).toBe(deriveHex('showtally/v1/install-token'));
  expect(Buffer.from(key).toString('hex')).toBe(deriveHex('showtally/v1/backup-key'));
});
