import { formatDate } from '../date-format';
import type { Formatter } from '../formatter';
import { joinParts } from '../text';
import type { InvoiceSender } from './invoice-sender';
import { getInvoiceSnapshot } from './invoice-snapshot';
import type { InvoiceState, InvoiceView } from './invoice-state';

const STAMPS: Partial<Record<InvoiceState, string>> = {
  paid: 'Paid',
  writtenOff: 'Closed',
  cancelled: 'Cancelled',
  void: 'Void',
};

export interface LabeledText {
  label: string;
  text: string;
}

export interface InvoiceDocumentLine {
  description: string;
  detail: string;
  amount: string;
}

/** An invoice's text, which the preview and the PDF both display. Any text can have line breaks. */
export interface InvoiceDocument {
  number: string;
  stamp: string | undefined;
  senderName: string;
  senderDetails: string;
  billToName: string;
  billToAddress: string;
  dates: LabeledText[];
  lines: InvoiceDocumentLine[];
  subtotals: LabeledText[];
  balance: LabeledText;
  remarks: LabeledText[];
}

/** The figures that were sent stay. What was paid since follows them, so a copy asks only for the rest. */
function listSubtotals(invoice: InvoiceView): { label: string; amountCents: number }[] {
  const { totalCents, creditedCents, openCents, state } = invoice;
  const settledSinceCents = totalCents - creditedCents - openCents;
  const isWithdrawn = state === 'void' || state === 'cancelled';
  const deductions = [
    {
      label: creditedCents < invoice.feeCents ? 'Deposit received' : 'Received',
      amountCents: -creditedCents,
    },
    { label: isWithdrawn ? 'No longer due' : 'Settled since', amountCents: -settledSinceCents },
  ].filter((deduction) => deduction.amountCents !== 0);
  return deductions.length > 0 ? [{ label: 'Total', amountCents: totalCents }, ...deductions] : [];
}

export function buildInvoiceDocument(
  invoice: InvoiceView,
  currentSender: InvoiceSender,
  { formatExactAmount }: Formatter,
): InvoiceDocument {
  const { sender, bookingDate, venueName, feeCents } = getInvoiceSnapshot(invoice, currentSender);
  const feeLine = {
    description: invoice.depositCents === null ? invoice.description : `Deposit: ${invoice.description}`,
    detail: joinParts([formatDate(bookingDate, 'weekdayMonthDayYear'), venueName]),
    amount: formatExactAmount(feeCents),
  };
  const extraLines = invoice.extraLines.map(({ description, amountCents }) => ({
    description,
    detail: '',
    amount: formatExactAmount(amountCents),
  }));
  return {
    number: invoice.number,
    stamp: STAMPS[invoice.state],
    senderName: sender.name,
    senderDetails: joinParts([sender.address, sender.email, sender.phone], '\n'),
    billToName: invoice.billToName,
    billToAddress: invoice.billToAddress,
    dates: [
      { label: 'Issued', text: formatDate(invoice.issueDate, 'monthDayYear') },
      { label: 'Due', text: formatDate(invoice.dueDate, 'monthDayYear') },
    ],
    lines: [feeLine, ...extraLines],
    subtotals: listSubtotals(invoice).map(({ label, amountCents }) => ({
      label,
      text: formatExactAmount(amountCents),
    })),
    balance: { label: 'Balance due', text: formatExactAmount(invoice.openCents) },
    remarks: [
      { label: 'How to pay', text: invoice.openCents > 0 ? sender.paymentInstructions : '' },
      { label: 'Note', text: invoice.note },
    ].filter((remark) => remark.text !== ''),
  };
}
