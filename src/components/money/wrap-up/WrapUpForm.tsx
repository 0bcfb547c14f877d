import { getBookingName } from '@/lib/booking';
import { wrapUpFormSchema, type WrapUpFormValues } from '@/lib/books/wrap-up';
import { formatWeekdayDate } from '@/lib/date-format';
import { wrapUpBooking, type WrapUpView } from '@/services/money/wrap-up';
import { useToday } from '@/state/settings';
import { showToast } from '@/state/toast';

import { BandPayFields } from './BandPayFields';
import { FollowUpRow } from './FollowUpRow';
import { ReceivedFields } from './ReceivedFields';
import { TipsAndMilesFields } from './TipsAndMilesFields';
import { WrapUpTotals } from './WrapUpTotals';
import { Column } from '../../Flex';
import { FormScreen } from '../../forms/FormScreen';
import { useRecordForm } from '../../forms/use-record-form';
import { goBack } from '../../screen/navigation';
import { Text } from '../../Text';

interface WrapUpFormProps {
  view: WrapUpView;
  initialValues: WrapUpFormValues;
}

export function WrapUpForm({ view, initialValues }: WrapUpFormProps) {
  const { booking } = view;
  const form = useRecordForm({
    schema: wrapUpFormSchema,
    defaultValues: initialValues,
    saveRecord: (context, input) => wrapUpBooking(context, booking.id, input),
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
          {formatWeekdayDate(booking.date, useToday())}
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
