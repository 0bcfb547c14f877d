import { StyleSheet } from 'react-native';

import { calculateTotals, getEntries } from '@/lib/setlists/setlist';
import { compareWithSlot } from '@/lib/setlists/slot-fit';
import { useAction } from '@/state/actions';
import { openSetlist, useBookingSetlist } from '@/state/setlists';
import { spacing } from '@/theme';

import type { BookingProps } from '../bookings/sheet/booking-props';
import { Button } from '../Button';
import { Card } from '../Card';
import { Column, Row } from '../Flex';
import { IconButton } from '../IconButton';
import { startStageMode } from '../stage/start-stage-mode';
import { Text } from '../Text';
import { SetlistRow } from './SetlistRow';
import { useBookingSetlistMenu } from './use-booking-setlist-menu';
import { ProgressBar } from '../ProgressBar';

/** The attached setlist, with its length against the gig's slot. */
export function BookingSetlistCard({ booking }: BookingProps) {
  const { data: setlist = null } = useBookingSetlist(booking.id);
  const openMenu = useBookingSetlistMenu(booking.id, setlist);
  const [openStage] = useAction(startStageMode);
  if (!setlist) return null;

  const totals = calculateTotals(getEntries(setlist.sections));
  const fit = compareWithSlot(totals.durationSeconds, booking);
  const missingInput = totals.durationSeconds === 0 ? 'song lengths' : 'the gig’s start and end';
  const color = fit?.isOver ? 'expense' : 'song';

  return (
    <Card style={styles.card}>
      <SetlistRow
        setlist={{ ...setlist, ...totals }}
        onPress={() => openSetlist(setlist.id)}
        trailing={
          <IconButton icon="more-horizontal" label="Change setlist" variant="plain" onPress={openMenu} />
        }
      />
      {totals.songCount > 0 && (
        <Row gap="lg" style={styles.comparison}>
          <Column isFlexible gap="xs">
            {fit && <ProgressBar label="Slot filled" fraction={fit.fillRatio} color={color} />}
            <Text variant="caption" color={fit ? color : undefined}>
              {fit?.description ?? `Add ${missingInput} to see how it fits.`}
            </Text>
          </Column>
          <Button
            label="Stage"
            icon="play"
            variant="secondary"
            isCompact
            onPress={() => openStage(setlist)}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, gap: 0 },
  comparison: { paddingBottom: spacing.md },
});
