import type { Booking } from '@/lib/booking';
import { type BookingFormOutput, bookingFormSchema } from '@/lib/booking-form';
import { getFallbackCommissionBasisPoints } from '@/lib/booking-input';
import { formatPercentInput } from '@/lib/money';
import type { BookingDraft } from '@/services/bookings/booking-draft';
import type { ServiceContext } from '@/services/context';
import { useSetting } from '@/state/settings';

import { LineupFields } from './LineupFields';
import { ScheduleFields } from './ScheduleFields';
import { TakeStat } from './TakeStat';
import { useVenuePrefill } from './use-venue-prefill';
import { VenueField } from './VenueField';
import { CalendarExportFields } from '../../calendar-export/CalendarExportFields';
import { AmountField } from '../../forms/AmountField';
import { FieldRow } from '../../forms/FieldRow';
import { FormScreen } from '../../forms/FormScreen';
import { SegmentedField } from '../../forms/SegmentedField';
import { TextField } from '../../forms/TextField';
import { type SAVE_CANCELLED, useRecordForm } from '../../forms/use-record-form';
import { ReminderFields } from '../../reminders/ReminderFields';
import { SectionHeader } from '../../SectionHeader';

const OUTDOOR_OPTIONS = [
  { value: null, label: 'Like venue' },
  { value: false, label: 'Indoor' },
  { value: true, label: 'Outdoor' },
];

interface BookingFormProps {
  /** The booking that is being edited. */
  booking?: Booking & { totals: { tipsCents: number } };
  draft: BookingDraft;
  /** Resolves with the booking's id. */
  saveBooking: (
    context: ServiceContext,
    output: BookingFormOutput,
  ) => Promise<string | typeof SAVE_CANCELLED>;
  onSaved?: (bookingId: string) => void;
}

export function BookingForm({ booking, draft, saveBooking, onSaved }: BookingFormProps) {
  const form = useRecordForm({
    schema: bookingFormSchema,
    defaultValues: draft.values,
    saveRecord: saveBooking,
    onSaved,
  });
  const { control } = form;
  const prefill = useVenuePrefill(form, draft, booking === undefined);
  const commissionBasisPoints = getFallbackCommissionBasisPoints(
    booking,
    useSetting('defaultCommissionBasisPoints'),
  );

  return (
    <FormScreen
      title={booking ? 'Edit gig' : 'Book a gig'}
      form={form}
      submitLabel={booking ? 'Save gig' : 'Book gig'}
      summary={<TakeStat form={form} tipsCents={booking?.totals.tipsCents ?? 0} />}
    >
      <VenueField form={form} hint={prefill.hint} onChoose={prefill.chooseVenue} />
      <ScheduleFields form={form} bookingId={booking?.id} />
      <FieldRow>
        <AmountField control={control} name="payCents" label="Pay" />
        <TextField
          control={control}
          name="commissionOverrideBasisPoints"
          label="Commission"
          content="decimal"
          placeholder={`${formatPercentInput(commissionBasisPoints)} (default)`}
          suffix="%"
        />
      </FieldRow>
      <LineupFields form={form} />
      <ReminderFields form={form} />
      <CalendarExportFields form={form} />
      <SectionHeader title="Details" caption="All optional" />
      <TextField
        control={control}
        name="title"
        label="Title"
        content="name"
        placeholder="Album release, Lee wedding…"
        hasNextField
      />
      <TextField
        control={control}
        name="clientName"
        label="Client"
        content="name"
        placeholder="Who pays, if not the venue"
      />
      <SegmentedField control={control} name="outdoorOverride" label="Stage" options={OUTDOOR_OPTIONS} />
      <TextField
        control={control}
        name="notes"
        label="Notes"
        content="notes"
        placeholder="Load-in, dress code, requests…"
      />
    </FormScreen>
  );
}
