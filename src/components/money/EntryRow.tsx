import { formatShortDate } from '@/lib/date-format';
import {
  EXPENSE_CATEGORY_LABELS,
  getCountedCents,
  getMoneyEntryName,
  type MoneyEntry,
} from '@/lib/money-entry';
import { joinParts } from '@/lib/text';
import { openEntry } from '@/state/money-entries';
import { useFormatter, useToday } from '@/state/settings';
import { getAmountColor } from '@/theme';

import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { ENTRY_STYLES } from './entry-styles';

function getEntryIcon(entry: MoneyEntry): IconName {
  if (entry.isAutomatic) return 'percent';
  return entry.receiptPhotoId ? 'paperclip' : ENTRY_STYLES[entry.kind].icon;
}

interface EntryRowProps {
  entry: MoneyEntry & { bookingName?: string | null };
  /** An automatic entry opens its gig, so on that gig's sheet it is not pressable. */
  isOnBookingSheet?: boolean;
}

export function EntryRow({ entry, isOnBookingSheet }: EntryRowProps) {
  const { formatAmount, formatSignedAmount, formatDistance } = useFormatter();
  const countedCents = getCountedCents(entry);
  const signedCents = entry.kind === 'expense' ? -countedCents : countedCents;
  const subtitle = joinParts([
    formatShortDate(entry.date, useToday()),
    entry.vendor && entry.category && EXPENSE_CATEGORY_LABELS[entry.category],
    entry.destination || entry.bookingName,
    entry.amountCents < 0 && 'Refund',
    entry.isAutomatic && isOnBookingSheet && 'Automatic',
    countedCents !== entry.amountCents && `Your share of ${formatAmount(entry.amountCents)}`,
  ]);

  return (
    <ListRow
      icon={getEntryIcon(entry)}
      iconColor={ENTRY_STYLES[entry.kind].color}
      title={getMoneyEntryName(entry)}
      subtitle={subtitle}
      value={entry.kind === 'mileage' ? formatDistance(entry.distanceMiles) : formatSignedAmount(signedCents)}
      valueColor={entry.kind === 'mileage' ? 'textPrimary' : getAmountColor(signedCents)}
      onPress={isOnBookingSheet && entry.isAutomatic ? undefined : () => openEntry(entry)}
    />
  );
}
