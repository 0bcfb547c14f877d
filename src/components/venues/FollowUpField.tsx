import { type FieldValues, useController } from 'react-hook-form';

import { FOLLOW_UP_PRESETS } from '@/lib/outreach';
import { useHasFeature } from '@/state/tier';

import { Chip } from '../Chip';
import { ChipScroller } from '../ChipScroller';
import type { FieldProps } from '../forms/field-props';
import { TextField } from '../forms/TextField';
import { LockedRow } from '../LockedRow';
import { NotificationNotice } from '../reminders/NotificationNotice';

/** The form's value is a number of days as typed, or "" for no reminder. */
export function FollowUpField<Values extends FieldValues, Input>(props: FieldProps<Values, Input>) {
  const { field } = useController(props);
  if (!useHasFeature('outreachReminders'))
    return <LockedRow feature="outreachReminders" title="Follow-up reminder" />;
  return (
    <>
      <TextField {...props} content="integer" placeholder="No reminder" suffix="days" />
      <ChipScroller>
        {FOLLOW_UP_PRESETS.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            color="date"
            isSelected={field.value === value}
            onPress={() => field.onChange(value)}
          />
        ))}
      </ChipScroller>
      {field.value !== '' && <NotificationNotice />}
    </>
  );
}
