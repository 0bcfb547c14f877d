import type { BookingSummary } from './booking';
import { formatDate } from './date-format';
import type { Formatter } from './formatter';
import { joinParts } from './text';

interface BandMessageContent {
  booking: BookingSummary;
  address: string;
  setlistText: string | null;
}

/** The text of "Tell band". It omits the pay, and the notes because they can mention it. */
export function buildBandMessage(
  { booking, address, setlistText }: BandMessageContent,
  formatter: Formatter,
): string {
  const showTimes = formatter.formatBookingTimes(booking);
  const details = joinParts(
    [
      joinParts([booking.title, booking.venueName], ' at '),
      formatDate(booking.date, 'weekdayMonthDayYear'),
      booking.arrivalTime && `Arrive: ${formatter.formatTime(booking.arrivalTime)}`,
      showTimes && `Show: ${showTimes}`,
      address,
    ],
    '\n',
  );
  return joinParts([details, setlistText], '\n\n');
}
