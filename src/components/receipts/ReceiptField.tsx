import type { EntryFieldsProps } from '../money/entry-form/entry-form-props';

export function ReceiptField(props: EntryFieldsProps & { isNewEntry: boolean; startsWithScan: boolean }) {
  return null;
}
