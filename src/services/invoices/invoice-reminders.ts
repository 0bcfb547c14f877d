import type { Db } from '@/db/database';
import { type CalendarDate, shiftDate } from '@/lib/calendar-date';
import type { InvoiceView } from '@/lib/invoices/invoice-state';

import type { ServiceContext } from '../context';
import { loadUnpaidInvoices } from './invoice-views';

interface InvoiceReminder {
  kind: 'unsentInvoice' | 'overdueInvoice';
  /** The first day on which the reminder applies. It can be past or future. */
  date: CalendarDate;
  invoice: InvoiceView;
}

/** At most one reminder per invoice, and none for money that has arrived or is no longer owed. */
export async function loadInvoiceReminders(context: ServiceContext, db: Db): Promise<InvoiceReminder[]> {
  return (await loadUnpaidInvoices(context, db)).flatMap((invoice): InvoiceReminder[] => {
    if (invoice.state !== 'draft')
      return [{ kind: 'overdueInvoice', date: shiftDate(invoice.dueDate, 1), invoice }];
    return invoice.reminderDate ? [{ kind: 'unsentInvoice', date: invoice.reminderDate, invoice }] : [];
  });
}
