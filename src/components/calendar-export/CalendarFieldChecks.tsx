import { CALENDAR_FIELDS, type CalendarField } from '@/lib/booking';
import { DEFAULT_EVENT_TITLE } from '@/lib/calendar-export/calendar-event';
import { toggleItem } from '@/lib/collections';

import { CheckRow } from '../CheckRow';
import { RowGroup } from '../RowGroup';

const FIELD_COPY: Record<CalendarField, { title: string; checkedText: string; uncheckedText: string }> = {
  title: {
    title: 'Title',
    checkedText: 'If the gig has one',
    uncheckedText: `Shows as “${DEFAULT_EVENT_TITLE}”`,
  },
  venue: { title: 'Venue', checkedText: 'Name and address', uncheckedText: 'Stays private' },
  times: { title: 'Times', checkedText: 'Arrival, start and end', uncheckedText: 'Shows as all day' },
  pay: { title: 'Pay', checkedText: 'Seen by all who share the calendar', uncheckedText: 'Stays private' },
  notes: { title: 'Notes', checkedText: 'Word for word', uncheckedText: 'Stay private' },
};

interface CalendarFieldChecksProps {
  fields: CalendarField[];
  onChange: (fields: CalendarField[]) => void;
}

export function CalendarFieldChecks({ fields, onChange }: CalendarFieldChecksProps) {
  return (
    <RowGroup>
      {CALENDAR_FIELDS.map((field) => {
        const { title, checkedText, uncheckedText } = FIELD_COPY[field];
        const isChecked = fields.includes(field);
        return (
          <CheckRow
            key={field}
            title={title}
            subtitle={isChecked ? checkedText : uncheckedText}
            isChecked={isChecked}
            onToggle={() => onChange(toggleItem(fields, field))}
          />
        );
      })}
    </RowGroup>
  );
}
