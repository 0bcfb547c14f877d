/** The order of month, day and year in a numeric date. */
export type DateOrder = 'MDY' | 'DMY' | 'YMD';

const NOVEMBER_22_2033 = new Date(2033, 10, 22, 12);

export function getDateOrder(languageTag: string): DateOrder {
  const text = new Intl.DateTimeFormat(languageTag, {
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
  }).format(NOVEMBER_22_2033);
  if (text.startsWith('2033')) return 'YMD';
  return text.startsWith('11') ? 'MDY' : 'DMY';
}
