import { useWatch } from 'react-hook-form';

import { CALENDAR_FIELDS, type CalendarField } from '@/lib/booking';
import { joinParts } from '@/lib/text';
import type { CalendarStatus } from '@/services/calendar-export/booking-export';
import { useAction } from '@/state/actions';
import { useCalendarStatus } from '@/state/calendar-export';

import type { BookingFieldsProps } from '../bookings/form/booking-form-props';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { askCalendarChoice, CALENDAR_FAILURE_MESSAGE } from './ask-calendar-choice';

const STATUS_TEXTS = {
  none: 'Not on your calendar',
  noAccess: 'Calendar access is off',
  missing: 'Choose the calendar again',
};

function describeExport(status: CalendarStatus, fields: CalendarField[]): string {
  if (status.kind !== 'available') return STATUS_TEXTS[status.kind];
  return joinParts([status.title, CALENDAR_FIELDS.filter((field) => fields.includes(field)).join(', ')]);
}

export function CalendarExportFields({ form: { control, setValue } }: BookingFieldsProps) {
  const [calendarId, calendarFields] = useWatch({ control, name: ['calendarId', 'calendarFields'] });
  const { data: status } = useCalendarStatus(calendarId);
  const [editChoice] = useAction(async (context) => {
    const choice = await askCalendarChoice(context, { calendarId, calendarFields }, 'Done');
    if (!choice) return;
    setValue('calendarId', choice.calendarId, { shouldDirty: true });
    setValue('calendarFields', choice.calendarFields, { shouldDirty: true });
  }, CALENDAR_FAILURE_MESSAGE);

  return (
    <RowGroup>
      <ListRow
        icon="calendar"
        iconColor="date"
        title="Calendar event"
        subtitle={status && describeExport(status, calendarFields)}
        subtitleColor={status?.kind === 'noAccess' || status?.kind === 'missing' ? 'date' : undefined}
        onPress={editChoice}
      />
    </RowGroup>
  );
}
