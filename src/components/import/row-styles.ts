import type { RowStatus } from '@/lib/import/preview';
import type { ColorName } from '@/theme';

import type { IconName } from '../Icon';

export const ROW_STYLES: Record<
  RowStatus,
  { label: string; explanation: string; icon: IconName; color: ColorName }
> = {
  added: { label: 'New', explanation: '', icon: 'plus', color: 'income' },
  updated: {
    label: 'Updates',
    explanation: 'These fill in details that your records are missing.',
    icon: 'edit-2',
    color: 'booked',
  },
  duplicate: {
    label: 'Duplicates',
    explanation: 'These are skipped, so nothing counts twice.',
    icon: 'copy',
    color: 'potential',
  },
  rejected: {
    label: 'Problems',
    explanation:
      'These are left out. Fix them in your spreadsheet and import it again: only they will be added.',
    icon: 'alert-triangle',
    color: 'expense',
  },
};
