import type { MoneyEntryKind } from '@/lib/money-entry';
import type { ColorName } from '@/theme';

import type { IconName } from '../Icon';

export const ENTRY_STYLES: Record<MoneyEntryKind, { icon: IconName; color: ColorName }> = {
  income: { icon: 'arrow-down-left', color: 'income' },
  expense: { icon: 'shopping-bag', color: 'expense' },
  tip: { icon: 'dollar-sign', color: 'income' },
  mileage: { icon: 'truck', color: 'date' },
};
