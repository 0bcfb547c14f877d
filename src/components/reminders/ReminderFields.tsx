import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { BOOKING_REMINDER_KINDS, type BookingReminderKind } from '@/lib/booking';
import { capitalizeText } from '@/lib/capitalize';
import { toggleItem } from '@/lib/collections';
import { useIsLocationOn } from '@/state/travel';

import type { BookingFieldsProps } from '../bookings/form/booking-form-props';
import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { Sheet } from '../overlays/Sheet';
import { RowGroup } from '../RowGroup';
import { SwitchRow } from '../SwitchRow';
import { NotificationNotice } from './NotificationNotice';

const REMINDER_ROWS = {
  dayOf: {
    icon: 'sunrise',
    title: 'Day of gig',
    subtitle: 'That morning, or the night before an early one',
    needsTime: false,
  },
  arrival: { icon: 'clock', title: 'Arrival', subtitle: 'An hour before you’re due', needsTime: true },
  leaveNow: {
    icon: 'navigation',
    title: 'Leave now',
    subtitle: 'Timed from where you last opened the app that day',
    needsTime: true,
  },
  wrapUp: {
    icon: 'check-circle',
    title: 'Wrap up',
    subtitle: 'Next morning, to log pay, tips and miles',
    needsTime: false,
  },
} as const;

export function ReminderFields({ form: { control } }: BookingFieldsProps) {
  const { field } = useController({ control, name: 'reminderKinds' });
  const hasTime = useWatch({ control, name: ['arrivalTime', 'startTime'] }).some(Boolean);
  const { data: isLocationOn } = useIsLocationOn();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const chosenTitles = BOOKING_REMINDER_KINDS.filter((kind) => field.value.includes(kind)).map((kind) =>
    REMINDER_ROWS[kind].title.toLowerCase(),
  );

  function getSubtitle(kind: BookingReminderKind): string {
    if (kind === 'leaveNow' && isLocationOn === false) return 'Location off, so you get the arrival reminder';
    const { needsTime, subtitle } = REMINDER_ROWS[kind];
    return needsTime && !hasTime ? 'Starts once the gig has a time' : subtitle;
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon="bell"
          iconColor="date"
          title="Reminders"
          subtitle={capitalizeText(chosenTitles.join(', ')) || 'None'}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {chosenTitles.length > 0 && <NotificationNotice />}
      {isSheetOpen && (
        <Sheet title="Reminders" onClose={() => setIsSheetOpen(false)}>
          <RowGroup>
            {BOOKING_REMINDER_KINDS.map((kind) => (
              <SwitchRow
                key={kind}
                icon={REMINDER_ROWS[kind].icon}
                iconColor="date"
                title={REMINDER_ROWS[kind].title}
                subtitle={getSubtitle(kind)}
                isOn={field.value.includes(kind)}
                onChange={() => field.onChange(toggleItem(field.value, kind))}
              />
            ))}
          </RowGroup>
          <Button label="Done" onPress={() => setIsSheetOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
