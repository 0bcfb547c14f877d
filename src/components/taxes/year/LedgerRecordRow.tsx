import { router } from 'expo-router';

import { getBookingName } from '@/lib/booking';
import { formatShortDate } from '@/lib/date-format';
import type { Formatter } from '@/lib/formatter';
import { getMoneyEntryName } from '@/lib/money-entry';
import { PAYMENT_METHOD_LABELS } from '@/lib/payment';
import type { LedgerRecord } from '@/lib/taxes/ledger';
import { joinParts } from '@/lib/text';
import { openBooking } from '@/state/bookings';
import { openEntry } from '@/state/money-entries';
import { useFormatter, useToday } from '@/state/settings';

import { Avatar } from '../../Avatar';
import { ListRow, type ListRowProps } from '../../ListRow';
import { ENTRY_STYLES } from '../../money/entry-styles';

function getRowProps(record: LedgerRecord, { formatAmount, formatDistance }: Formatter): ListRowProps {
  const bookingName = record.booking ? getBookingName(record.booking) : '';
  switch (record.type) {
    case 'gigPay': {
      const { id, bookingId, method } = record.payment;
      return {
        icon: 'mic',
        iconColor: 'income',
        title: bookingName,
        subtitle: PAYMENT_METHOD_LABELS[method],
        onPress: () => router.push({ pathname: '/money/payment-form', params: { bookingId, id } }),
      };
    }
    case 'commission':
      return {
        icon: 'percent',
        iconColor: 'expense',
        title: bookingName,
        subtitle: `On ${formatAmount(record.payment.amountCents)}`,
        onPress: () => openBooking(record.payment.bookingId),
      };
    case 'cutPayment': {
      const { id, cutId } = record.payment;
      return {
        leading: <Avatar name={record.name} />,
        title: record.name,
        subtitle: bookingName,
        onPress: () => router.push({ pathname: '/money/cut-payment-form', params: { cutId, id } }),
      };
    }
    default: {
      const { entry } = record;
      return {
        icon: ENTRY_STYLES[entry.kind].icon,
        iconColor: ENTRY_STYLES[entry.kind].color,
        title: entry.destination || getMoneyEntryName(entry),
        subtitle: entry.kind === 'mileage' ? formatDistance(entry.distanceMiles) : bookingName,
        onPress: () => openEntry(entry),
      };
    }
  }
}

interface LedgerRecordRowProps {
  record: LedgerRecord;
}

/** The amount is unsigned, as on the tax form, so that the rows add up to their line. */
export function LedgerRecordRow({ record }: LedgerRecordRowProps) {
  const formatter = useFormatter();
  const rowProps = getRowProps(record, formatter);
  const isUndeducted = record.taxItem === 'undeductedFuel';
  const subtitle = joinParts([
    formatShortDate(record.date, useToday()),
    rowProps.subtitle,
    record.amountCents < 0 && 'Refund',
    isUndeducted && 'Not deducted',
  ]);
  return (
    <ListRow
      {...rowProps}
      subtitle={subtitle}
      value={formatter.formatExactAmount(record.amountCents)}
      valueColor={isUndeducted ? 'textSecondary' : 'textPrimary'}
    />
  );
}
