import { MASKED_AMOUNT } from '@/lib/formatter';
import { useSetting } from '@/state/settings';

/** Any number in a file's raw text can be an amount, so privacy mode masks them all. */
export function useCellMask(): (text: string) => string {
  const isPrivacyModeOn = useSetting('isPrivacyModeOn');
  return (text) => (isPrivacyModeOn ? text.replace(/\d+([.,/:-]\d+)*/g, MASKED_AMOUNT) : text);
}
