import { useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { EntryFormValues } from '@/lib/entry-form';
import {
  describeScan,
  SCANNED_FIELD_NAMES,
  type ScannedFieldName,
  type ScannedValues,
} from '@/lib/receipts/scanned-values';
import { scanReceipt } from '@/services/receipts/scan';
import { useServiceContext } from '@/state/service-context';

import type { EntryFieldsProps } from '../money/entry-form/entry-form-props';

export type ReceiptScan = { photoId: string } & (
  { status: 'scanning' } | { status: 'scanned' | 'unreadable'; message: string }
);

/** Scans a photo into the fields of `form` that hold nothing from the user at the moment the scan ends. */
export function useReceiptScan(
  { getValues, setValue, getFieldState }: EntryFieldsProps['form'],
  isNewEntry: boolean,
) {
  const context = useServiceContext();
  const [scan, setScan] = useState<ReceiptScan | null>(null);
  const lastFillRef = useRef<{ filledValues: ScannedValues; replacedValues: EntryFormValues } | null>(null);

  /** A new entry's date and category start with a default, which is not the user's choice. */
  function isOpenField(name: ScannedFieldName): boolean {
    if (name === 'amountCents' || name === 'vendor') return getValues(name).trim() === '';
    const { isDirty, isTouched } = getFieldState(name);
    return isNewEntry && !isDirty && !isTouched;
  }

  /** Values from the previous photo must not pass for this photo's. */
  function revertLastFill() {
    if (!lastFillRef.current) return;
    const { filledValues, replacedValues } = lastFillRef.current;
    for (const name of SCANNED_FIELD_NAMES) {
      const isUnedited = getValues(name) === filledValues[name] && !getFieldState(name).isTouched;
      if (isUnedited) setValue(name, replacedValues[name], { shouldDirty: true });
    }
  }

  function fillOpenFields(values: ScannedValues): string {
    revertLastFill();
    const openNames = SCANNED_FIELD_NAMES.filter(isOpenField);
    const filledNames = openNames.filter((name) => values[name] !== undefined);
    const unreadNames = openNames.filter((name) => values[name] === undefined && name !== 'category');
    lastFillRef.current = {
      filledValues: Object.fromEntries(filledNames.map((name) => [name, values[name]])),
      replacedValues: getValues(),
    };
    for (const name of filledNames)
      setValue(name, values[name] ?? '', { shouldDirty: true, shouldValidate: true });
    return describeScan(filledNames, unreadNames);
  }

  async function scanPhoto(photoId: string) {
    setScan({ photoId, status: 'scanning' });
    const values = await scanReceipt(context, photoId).catch((error): ScannedValues => {
      console.warn(error);
      return {};
    });
    if (getValues('receiptPhotoId') !== photoId || getValues('kind') !== 'expense') {
      setScan((currentScan) => (currentScan?.photoId === photoId ? null : currentScan));
      return;
    }
    const message = fillOpenFields(values);
    setScan({ photoId, status: Object.values(values).some(Boolean) ? 'scanned' : 'unreadable', message });
    AccessibilityInfo.announceForAccessibility(message);
  }

  return { scan, scanPhoto };
}
