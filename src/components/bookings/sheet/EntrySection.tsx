import { useAction } from '@/state/actions';

import type { BookingProps } from './booking-props';
import { showAddEntryMenu } from '../../money/add-entry-menu';
import { EntryRow } from '../../money/EntryRow';
import { RowGroup } from '../../RowGroup';
import { SectionHeader } from '../../SectionHeader';
import { SuggestionRow } from '../../SuggestionRow';

export function EntrySection({ booking }: BookingProps) {
  const [addEntry] = useAction((context) => showAddEntryMenu(context, booking.id));
  return (
    <>
      <SectionHeader
        title="Money"
        action={{ label: 'Add', accessibilityLabel: 'Add money entry', onPress: addEntry }}
      />
      <RowGroup>
        {booking.entries.map((entry) => (
          <EntryRow key={entry.id} entry={entry} isOnBookingSheet />
        ))}
      </RowGroup>
      {booking.entries.length === 0 && (
        <SuggestionRow
          icon="dollar-sign"
          iconColor="income"
          title="Tips, costs and miles"
          subtitle="Log them to see what this gig really made"
          onPress={addEntry}
        />
      )}
    </>
  );
}
