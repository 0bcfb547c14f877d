import { StyleSheet, View } from 'react-native';

import { type CalendarDate, getDayOfMonth } from '@/lib/calendar-date';
import { formatDate } from '@/lib/date-format';
import { getTint, radii, sizes, spacing } from '@/theme';

import { Text } from '../Text';

interface DateTileProps {
  date: CalendarDate;
}

export function DateTile({ date }: DateTileProps) {
  return (
    <View style={styles.tile}>
      <Text variant="label" color="date">
        {formatDate(date, 'weekday')}
      </Text>
      <Text variant="heading" color="date" style={styles.day}>
        {getDayOfMonth(date)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...getTint('date'),
    minWidth: sizes.button,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.input,
  },
  day: { marginTop: -2 },
});
