import { expect, test } from 'vitest';

import { type AttentionKind, selectHomeItems } from './attention';

function selectHomeKinds(...kinds: AttentionKind[]): AttentionKind[] {
  return selectHomeItems(kinds.map((kind) => ({ kind }))).map((item) => item.kind);
}

test('a backlog of one kind leaves a row for another', () => {
  expect(selectHomeKinds('wrapUp', 'wrapUp', 'wrapUp', 'followUp')).toEqual(['wrapUp', 'wrapUp', 'followUp']);
});

test('the recovery code has a row although it is listed last', () => {
  expect(selectHomeKinds('wrapUp', 'followUp', 'overdueInvoice', 'recoveryCode')).toEqual([
    'wrapUp',
    'followUp',
    'recoveryCode',
  ]);
});
