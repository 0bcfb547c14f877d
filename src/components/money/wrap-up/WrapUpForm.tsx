import { getBookingName } from '@/lib/booking';
import { wrapUpFormSchema, type WrapUpFormValues } from '@/lib/books/wrap-up';
import { formatWeekdayDate } from '@/lib/date-format';
import { joinParts } from '@/lib/text';
import { wrapUpBooking, type WrapUpView } from '@/services/money/wrap-up';
import { useFormatter, useToday } from '@/state/settings';
import { showToast } from '@/state/toast';

import { BandPayFields } from './BandPayFields';
import { FollowUpRow } from './FollowUpRow';
import { ReceivedFields } from './ReceivedFields';
import { TipsAndMilesFields } from './TipsAndMilesFields';
import { WrapUpTotals } from './WrapUpTotals';
import { Column } from '../../Flex';
import { FormScreen } from '../../forms/FormScreen';
import { SAVE_CANCELLED, useRecordForm } from '../../forms/use-record-form';
import { askAreExtrasRecorded } from '../../invoices/invoice-actions';
import { goBack } from '../../screen/navigation';
import { Text } from '../../Text';

interface WrapUpFormProps {
  view: WrapUpView;
  initialValues: WrapUpFormValues;
}

export function WrapUpForm({ view, initialValues }: WrapUpFormProps) {
  const { booking } = view;
  const formatter = useFormatter();
  const form = useRecordForm({
    schema: wrapUpFormSchema,
    defaultValues: initialValues,
    async saveRecord(context, input) {
      const paidInvoice = input.receivedPart === 'full' ? booking.openInvoice : undefined;
      const areExtrasRecorded = paidInvoice && (await askAreExtrasRecorded(context, paidInvoice, formatter));
      if (areExtrasRecorded === null) return SAVE_CANCELLED;
      return wrapUpBooking(context, booking.id, { ...input, areExtrasRecorded });
    },
    onSaved() {
      goBack();
      showToast({ message: 'Gig wrapped up' });
    },
  });

  return (
    <FormScreen
      title="Wrap up"
      form={form}
      submitLabel="Done"
      quickActionTarget={{ bookingId: booking.id, venueId: booking.venueId }}
    >
      <Column>
        <Text variant="label" color="date">
          {joinParts([formatWeekdayDate(booking.date, useToday()), formatter.formatBookingTimes(booking)])}
        </Text>
        <Text variant="subtitle" role="heading">
          {getBookingName(booking)}
        </Text>
      </Column>
      <ReceivedFields form={form} view={view} />
      <TipsAndMilesFields form={form} view={view} />
      <BandPayFields form={form} view={view} />
      <FollowUpRow form={form} />
      <WrapUpTotals form={form} view={view} />
    </FormScreen>
  );
}
