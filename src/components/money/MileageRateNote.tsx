import { router } from 'expo-router';

import { getYear } from '@/lib/calendar-date';
import { findMileageRate, isMileageRateMissing } from '@/lib/mileage';
import type { MoneyEntry } from '@/lib/money-entry';
import { useMileageRates } from '@/state/settings';

import { SplitRow } from '../SplitRow';
import { Text } from '../Text';
import { TextButton } from '../TextButton';

interface MileageRateNoteProps {
  entries: Pick<MoneyEntry, 'kind' | 'date'>[];
}

/** Stands beside a mileage figure when one of `entries` is a trip in a year that has no rate. */
export function MileageRateNote({ entries }: MileageRateNoteProps) {
  const rates = useMileageRates();
  const trip = entries.find((entry) => entry.kind === 'mileage' && isMileageRateMissing(entry.date, rates));
  if (!trip) return null;
  return (
    <SplitRow end={<TextButton label="Set rate" onPress={() => router.push('/taxes/mileage-rates')} />}>
      <Text variant="caption">{`No mileage rate for ${getYear(trip.date)} yet, so this uses ${getYear(findMileageRate(trip.date, rates).startDate)}’s.`}</Text>
    </SplitRow>
  );
}
