import type { BookingFormOutput, BookingFormValues } from '@/lib/booking-form';

import type { RecordForm } from '../../forms/use-record-form';

/** The props of each group of fields in the booking form. */
export interface BookingFieldsProps {
  form: RecordForm<BookingFormValues, BookingFormOutput>;
}
