import { useState } from 'react';

import { type CalendarChoice, type CalendarSelection, isSameSelection } from '@/lib/calendar-export/calendar';
import type { CalendarOptions } from '@/services/calendar-export/chosen-calendars';

import { Button } from '../Button';
import { Notice } from '../Notice';
import { Sheet } from '../overlays/Sheet';
import { RowGroup } from '../RowGroup';
import { SwitchRow } from '../SwitchRow';
import { TextButton } from '../TextButton';
import { CalendarFieldChecks } from './CalendarFieldChecks';
import { CalendarRow } from './CalendarRow';

interface CalendarExportSheetProps {
  /** What the booking has now. */
  choice: CalendarChoice;
  options: CalendarOptions;
  submitLabel: string;
  onResolve: (result: CalendarSelection | 'remove' | null) => void;
}

/** Asks for the calendar, unless one is suggested, and then for the fields. */
export function CalendarExportSheet({ choice, options, submitLabel, onResolve }: CalendarExportSheetProps) {
  const [calendar, setCalendar] = useState(options.suggestedCalendar);
  const [fields, setFields] = useState(choice.calendarFields);
  const [isDefault, setIsDefault] = useState<boolean>();
  const removeButton = choice.calendarId !== null && (
    <Button label="Keep off my calendar" variant="secondary" onPress={() => onResolve('remove')} />
  );

  if (!calendar) {
    return (
      <Sheet title="Which calendar?" onClose={() => onResolve(null)}>
        {options.isCurrentMissing && (
          <Notice
            title="This gig’s calendar isn’t here"
            message="It was renamed, removed or chosen on another phone. Nothing is written until you choose again."
          />
        )}
        <RowGroup>
          {options.calendars.map((option) => (
            <CalendarRow key={option.systemId} calendar={option} onPress={() => setCalendar(option)} />
          ))}
        </RowGroup>
        {removeButton}
      </Sheet>
    );
  }

  const matchesDefault = isSameSelection({ calendar, fields }, options.defaultSelection);
  return (
    <Sheet title="Calendar event" onClose={() => onResolve(null)}>
      <RowGroup>
        <CalendarRow
          calendar={calendar}
          trailing={
            options.calendars.length > 1 && (
              <TextButton
                label="Change"
                accessibilityLabel="Change calendar"
                onPress={() => setCalendar(undefined)}
              />
            )
          }
        />
      </RowGroup>
      <CalendarFieldChecks fields={fields} onChange={setFields} />
      <RowGroup>
        <SwitchRow
          title="Do this for new gigs"
          subtitle="Same calendar, same details"
          isOn={isDefault ?? matchesDefault}
          onChange={(isOn) => setIsDefault(isOn === matchesDefault ? undefined : isOn)}
        />
      </RowGroup>
      <Button label={submitLabel} onPress={() => onResolve({ calendar, fields, isDefault })} />
      {removeButton}
    </Sheet>
  );
}
