import type { CalendarDate } from '@/lib/calendar-date';
import { formatRelativeDate } from '@/lib/date-format';
import { PAYMENT_METHOD_LABELS, type PaymentDetails, type PaymentMethod } from '@/lib/payment';
import { assertFeature } from '@/services/access';
import { getToday, type ServiceContext } from '@/services/context';
import { deleteBookingPayment } from '@/services/money/booking-payments';
import { markBookingPaid, markCutsPaid, undoCutsPaid } from '@/services/money/mark-paid';
import { showToast } from '@/state/toast';

import { pickDateTime } from '../forms/pick-date-time';
import type { IconName } from '../Icon';
import { listOptions } from '../options';
import type { MenuOption } from '../overlays/MenuSheet';
import { showMenu } from '../overlays/prompts';

const METHOD_ICONS: Record<PaymentMethod, IconName> = {
  cash: 'dollar-sign',
  check: 'edit-3',
  transfer: 'repeat',
  app: 'smartphone',
  card: 'credit-card',
};

export const PAYMENT_METHOD_OPTIONS: MenuOption<PaymentMethod>[] = listOptions(PAYMENT_METHOD_LABELS).map(
  (option) => ({ ...option, icon: METHOD_ICONS[option.value], color: 'income' }),
);

export interface PaymentQuestion {
  title: string;
  /** The default is today. */
  date?: CalendarDate;
  /** Adds "A different amount", which calls it in place of recording a payment. */
  onOtherAmount?: () => void;
}

/** Asks how and when something was paid. Resolves with null when no method was chosen. */
export async function askPaymentDetails(
  context: ServiceContext,
  question: PaymentQuestion,
): Promise<PaymentDetails | null> {
  const today = getToday(context);
  const { title, date = today, onOtherAmount } = question;
  const options: MenuOption<PaymentMethod | 'otherDate' | 'otherAmount'>[] = [
    ...PAYMENT_METHOD_OPTIONS,
    { value: 'otherDate', label: 'A different day', icon: 'calendar', color: 'date' },
  ];
  if (onOtherAmount)
    options.push({ value: 'otherAmount', label: 'A different amount', icon: 'edit-2', color: 'date' });

  const choice = await showMenu({ title, message: `Paid ${formatRelativeDate(date, today)}. How?`, options });
  if (choice === 'otherDate') {
    const chosenDate = await pickDateTime(context, { title: 'Paid on', mode: 'date', value: date });
    return askPaymentDetails(context, { ...question, date: chosenDate ?? date });
  }
  if (choice === 'otherAmount') {
    onOtherAmount?.();
    return null;
  }
  return choice && { date, method: choice };
}

/** Asks for the details, records the booking's open balance as received, and offers Undo. */
export async function promptBookingPaid(
  context: ServiceContext,
  bookingId: string,
  question: PaymentQuestion,
) {
  const details = await askPaymentDetails(context, question);
  if (!details) return;
  const payment = await markBookingPaid(context, bookingId, details);
  showToast({ message: 'Marked paid', undoChange: () => deleteBookingPayment(context, payment) });
}

/** Asks for the details, records what is open of each cut as paid, and offers Undo. */
export async function promptCutsPaid(context: ServiceContext, cutIds: string[], question: PaymentQuestion) {
  assertFeature(context, 'cutPayments');
  const details = await askPaymentDetails(context, question);
  if (!details) return;
  const payments = await markCutsPaid(context, cutIds, details);
  showToast({ message: 'Marked paid', undoChange: () => undoCutsPaid(context, payments) });
}
