import { useWatch } from 'react-hook-form';

import { previewCuts } from '@/lib/lineup-form';
import { parseAmountCents } from '@/lib/money';

import type { BookingFieldsProps } from './booking-form-props';

/** The lineup's rows and their cuts at the pay that is being typed. */
export function useLineupPreview({ control }: BookingFieldsProps['form']) {
  const [payText, isSplitEvenly, rows] = useWatch({ control, name: ['payCents', 'isSplitEvenly', 'lineup'] });
  const split = { payCents: parseAmountCents(payText) ?? 0, isSplitEvenly };
  return { rows, split, cuts: previewCuts(rows, split) };
}
