import { StyleSheet, View } from 'react-native';

import type { WritableCalendar } from '@/lib/calendar-export/calendar';
import { radii } from '@/theme';

import { ListRow, type ListRowProps } from '../ListRow';

interface CalendarRowProps extends Pick<ListRowProps, 'trailing' | 'onPress'> {
  calendar: WritableCalendar;
}

/** A calendar, in the color that the phone's calendar app gives it. */
export function CalendarRow({ calendar, ...rowProps }: CalendarRowProps) {
  return (
    <ListRow
      {...rowProps}
      leading={<View style={[styles.swatch, { backgroundColor: calendar.color }]} />}
      title={calendar.title}
      subtitle={calendar.accountName === calendar.title ? undefined : calendar.accountName}
    />
  );
}

const styles = StyleSheet.create({
  swatch: { width: 14, height: 14, borderRadius: radii.pill },
});
