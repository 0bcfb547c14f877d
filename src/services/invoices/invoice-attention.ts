import type { Db } from '@/db/database';
import type { AttentionItem } from '@/lib/attention';
import { formatRelativeDate } from '@/lib/date-format';

import { getToday, type ServiceContext } from '../context';
import { loadInvoiceReminders } from './invoice-reminders';

export async function loadInvoiceAttentionItems(context: ServiceContext, db: Db): Promise<AttentionItem[]> {
  const today = getToday(context);
  return (await loadInvoiceReminders(context, db))
    .filter((reminder) => reminder.date <= today)
    .map(({ kind, invoice: { id, billToName, number, dueDate, openCents } }) => ({
      kind,
      recordId: id,
      title: kind === 'unsentInvoice' ? `Send invoice to ${billToName}` : `${billToName} is overdue`,
      detail:
        kind === 'unsentInvoice'
          ? `${number} is a draft`
          : `${number} was due ${formatRelativeDate(dueDate, today)}`,
      amountCents: openCents,
    }));
}
