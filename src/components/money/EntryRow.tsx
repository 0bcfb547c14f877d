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

import { ListRow } from '../ListRow';
import { ENTRY_STYLES } from './entry-styles';

interface EntryRowProps {
  entry: MoneyEntry & { bookingName?: string | null };
  /** An automatic entry opens its gig, so on that gig's sheet it is not pressable. */
  isOnBookingSheet?: boolean;
}

export function EntryRow({ entry, isOnBookingSheet }: EntryRowProps) {
  const { formatAmount, formatSignedAmount, formatDistance } = useFormatter();
  const { icon, color } = ENTRY_STYLES[entry.kind];
  const countedCents = getCountedCents(entry);
  const signedCents = entry.kind === 'expense' ? -countedCents : countedCents;
  const subtitle = joinParts([
    formatShortDate(entry.date, useToday()),
    entry.vendor && entry.category && EXPENSE_CATEGORY_LABELS[entry.category],
    entry.destination || entry.bookingName,
    entry.amountCents < 0 && 'Refund',
    entry.isAutomatic && 'Automatic',
    countedCents !== entry.amountCents && `Your share of ${formatAmount(entry.amountCents)}`,
  ]);

  return (
    <ListRow
      icon={entry.receiptPhotoId ? 'paperclip' : icon}
      iconColor={color}
      title={getMoneyEntryName(entry)}
      subtitle={subtitle}
      value={entry.kind === 'mileage' ? formatDistance(entry.distanceMiles) : formatSignedAmount(signedCents)}
      valueColor={entry.kind === 'mileage' ? 'textPrimary' : getAmountColor(signedCents)}
      onPress={isOnBookingSheet && entry.isAutomatic ? undefined : () => openEntry(entry)}
    />
  );
}
