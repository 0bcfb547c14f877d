import { matchEndedButOpen } from '@/db/booking-conditions';
import { selectBookingSummaries } from '@/db/bookings';
import type { Db } from '@/db/database';
import { selectVenuesWithReminder } from '@/db/venues';
import { ATTENTION_KINDS, type AttentionItem } from '@/lib/attention';
import { getBookingName } from '@/lib/booking';
import { formatRelativeDate } from '@/lib/date-format';

import { loadBackupAttentionItems } from './backup/backup-attention';
import { getToday, type ServiceContext } from './context';
import { loadInvoiceAttentionItems } from './invoices/invoice-attention';
import { loadOverdueBalanceItems } from './money/balances';

async function loadWrapUpItems(context: ServiceContext, db: Db): Promise<AttentionItem[]> {
  const today = getToday(context);
  const bookings = await selectBookingSummaries(db, matchEndedButOpen(context.ports.device.getNowMs()), {
    isNewestFirst: true,
  });
  return bookings.map((booking) => ({
    kind: 'wrapUp',
    recordId: booking.id,
    title: `Wrap up ${getBookingName(booking)}`,
    detail: `Played ${formatRelativeDate(booking.date, today)}`,
  }));
}

async function loadFollowUpItems(context: ServiceContext, db: Db): Promise<AttentionItem[]> {
  const today = getToday(context);
  const venues = await selectVenuesWithReminder(db, today);
  return venues.map((venue) => ({
    kind: 'followUp',
    recordId: venue.id,
    title: `Follow up with ${venue.name}`,
    detail: venue.lastOutreachDate
      ? `Last in touch ${formatRelativeDate(venue.lastOutreachDate, today)}`
      : 'Ask for the next date',
  }));
}

const ITEM_LOADERS = [
  loadWrapUpItems,
  loadFollowUpItems,
  loadOverdueBalanceItems,
  loadInvoiceAttentionItems,
  loadBackupAttentionItems,
];

export function listAttentionItems(context: ServiceContext): Promise<(AttentionItem & { id: string })[]> {
  return context.database.runQuery(async (db) => {
    const itemGroups = await Promise.all(ITEM_LOADERS.map((loadItems) => loadItems(context, db)));
    const items = itemGroups.flat().map((item) => ({ ...item, id: `${item.kind}:${item.recordId}` }));
    return ATTENTION_KINDS.flatMap((kind) => items.filter((item) => item.kind === kind));
  });
}
