import type { BookingFieldsProps } from '../bookings/form/booking-form-props';

export function CalendarExportFields(props: BookingFieldsProps) {
  return null;
}
