import type { BookingFieldsProps } from '../bookings/form/booking-form-props';

export function ReminderFields(props: BookingFieldsProps) {
  return null;
}
