import { useWatch } from 'react-hook-form';

import { getBookingName } from '@/lib/booking';
import { parseRepeat } from '@/lib/booking-form';
import { shiftTime } from '@/lib/booking-times';
import { formatDate } from '@/lib/date-format';
import { listRepeatDates, NO_REPEAT, REPEAT_FREQUENCY_LABELS } from '@/lib/repeat';
import { joinParts } from '@/lib/text';
import { useOverlappingBookings } from '@/state/bookings';
import { useFormatter } from '@/state/settings';

import type { BookingFieldsProps } from './booking-form-props';
import { DateField } from '../../forms/DateField';
import { FieldRow } from '../../forms/FieldRow';
import { SelectField } from '../../forms/SelectField';
import { TextField } from '../../forms/TextField';
import { TimeField } from '../../forms/TimeField';
import { Notice } from '../../Notice';
import { listOptions } from '../../options';

const MAX_OVERLAP_NOTICE_COUNT = 5;
const TYPICAL_START_TIME = '20:00';

interface ScheduleFieldsProps extends BookingFieldsProps {
  /** Undefined for a new booking, which can also repeat. */
  bookingId?: string;
}

export function ScheduleFields({ form: { control }, bookingId }: ScheduleFieldsProps) {
  const [venueId, date, arrivalTime, startTime, endTime, repeatFrequency, repeatCount] = useWatch({
    control,
    name: ['venueId', 'date', 'arrivalTime', 'startTime', 'endTime', 'repeatFrequency', 'repeatCount'],
  });
  const repeat = parseRepeat(repeatFrequency, repeatCount);
  const { data: overlappingBookings = [] } = useOverlappingBookings({
    repeat: repeat ?? NO_REPEAT,
    bookingId,
    venueId,
    date,
    arrivalTime,
    startTime,
    endTime,
  });
  const { formatBookingTimes } = useFormatter();

  const lastDate = repeat && date ? listRepeatDates(date, repeat).at(-1) : undefined;
  const likelyStartTime = startTime ?? (arrivalTime ? shiftTime(arrivalTime, 1) : TYPICAL_START_TIME);

  return (
    <>
      <FieldRow weights={[2.1, 1.6]}>
        <DateField control={control} name="date" label="Date" isAutoOpened={venueId !== '' && date === ''} />
        {!bookingId && (
          <SelectField
            control={control}
            name="repeatFrequency"
            label="Repeat"
            options={listOptions(REPEAT_FREQUENCY_LABELS)}
          />
        )}
      </FieldRow>
      {repeatFrequency !== 'never' && (
        <TextField
          control={control}
          name="repeatCount"
          label="Number of gigs"
          content="integer"
          hint={lastDate && `The last one is on ${formatDate(lastDate, 'weekdayMonthDayYear')}.`}
        />
      )}
      <FieldRow>
        <TimeField
          control={control}
          name="arrivalTime"
          label="Arrive"
          suggestedTime={shiftTime(likelyStartTime, -1)}
        />
        <TimeField control={control} name="startTime" label="Start" suggestedTime={likelyStartTime} />
        <TimeField
          control={control}
          name="endTime"
          label="End"
          suggestedTime={shiftTime(likelyStartTime, 3)}
        />
      </FieldRow>
      {overlappingBookings.slice(0, MAX_OVERLAP_NOTICE_COUNT).map((other) => (
        <Notice
          key={other.id}
          icon="alert-triangle"
          title={`Overlaps ${getBookingName(other)}`}
          message={`${joinParts([formatDate(other.date, 'weekdayMonthDay'), formatBookingTimes(other)])}. You can still save this gig.`}
        />
      ))}
    </>
  );
}
