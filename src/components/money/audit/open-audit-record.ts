import type { AuditLine } from '@/lib/books/audit';
import { openBooking } from '@/state/bookings';
import { openEntryForm } from '@/state/money-entries';

export function openAuditRecord({ recordType, recordId }: Pick<AuditLine, 'recordType' | 'recordId'>) {
  if (recordType === 'booking') openBooking(recordId);
  else openEntryForm(recordId);
}
