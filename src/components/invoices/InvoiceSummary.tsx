import { getBookingName } from '@/lib/booking';
import { formatWeekdayDate } from '@/lib/date-format';
import { isAwaitingPayment, isInvoiceOpen } from '@/lib/invoices/invoice-state';
import { explainInvoiceState } from '@/lib/invoices/invoice-text';
import { openBooking } from '@/state/bookings';
import { openInvoiceForm } from '@/state/invoices';
import { useFormatter, useSetting, useToday } from '@/state/settings';

import { Card } from '../Card';
import { Figure } from '../Figure';
import { Row } from '../Flex';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { RowGroup } from '../RowGroup';
import { Text } from '../Text';
import type { InvoiceProps } from './invoice-props';
import { InvoiceBadge } from './InvoiceBadge';
import { SenderRow } from './SenderRow';

/** What is owed, what needs checking, and the link to the gig. */
export function InvoiceSummary({ invoice }: InvoiceProps) {
  const { booking, bookingId } = invoice;
  const { formatAmount } = useFormatter();
  const today = useToday();
  const hasSender = useSetting('invoiceSender').name !== '';
  const isDraft = invoice.state === 'draft';
  const hasPayChanged =
    isAwaitingPayment(invoice) && invoice.depositCents === null && invoice.feeCents !== booking.payCents;

  return (
    <>
      <Card>
        <Row isWrapping align="flex-start" justify="space-between" gap="xs">
          {isInvoiceOpen(invoice) ? (
            <Figure label="Balance due" amountCents={invoice.openCents} />
          ) : (
            <Figure label="Invoice total" amountCents={invoice.totalCents} />
          )}
          <InvoiceBadge invoice={invoice} />
        </Row>
        <Text color="textSecondary">{explainInvoiceState(invoice, today)}</Text>
      </Card>
      {isDraft && !hasSender && <SenderRow />}
      {isDraft && invoice.openCents > 0 && invoice.dueDate < today && (
        <Notice
          title="The due date has passed"
          message="Choose a new one before you send it."
          onPress={() => openInvoiceForm(bookingId)}
        />
      )}
      {isAwaitingPayment(invoice) &&
        invoice.openFeeCents === 0 &&
        invoice.creditedCents < invoice.feeCents && (
          <Notice
            icon="info"
            color="booked"
            title="Only the extra lines are open"
            message="The gig’s pay is in. If they paid these with it, mark the invoice paid."
          />
        )}
      {hasPayChanged && (
        <Notice
          title={`The gig now pays ${formatAmount(booking.payCents)}`}
          message="A sent invoice keeps its figures. Void it to write a new one."
        />
      )}
      <RowGroup>
        <ListRow
          icon="calendar"
          iconColor="date"
          title={getBookingName(booking)}
          subtitle={formatWeekdayDate(booking.date, today)}
          onPress={() => openBooking(bookingId)}
        />
      </RowGroup>
    </>
  );
}
