import { StyleSheet } from 'react-native';

import { toggleItem } from '@/lib/collections';
import { filterPins, type Pin } from '@/lib/map/pins';
import { VENUE_STATUS_LABELS, VENUE_STATUSES, type VenueStatus } from '@/lib/venue';
import { getTint, radii, spacing, surface } from '@/theme';

import { Row } from '../Flex';
import { playSelectionHaptic } from '../haptics';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { PinGlyph } from './PinGlyph';

interface MapLegendProps {
  pins: Pin[];
  selectedStatuses: VenueStatus[];
  onChange: (selectedStatuses: VenueStatus[]) => void;
}

/** Explains the pins, counts them, and filters the map. */
export function MapLegend({ pins, selectedStatuses, onChange }: MapLegendProps) {
  function toggleStatus(status: VenueStatus) {
    playSelectionHaptic();
    onChange(toggleItem(selectedStatuses, status));
  }

  return (
    <Row gap="xs" style={styles.legend}>
      {VENUE_STATUSES.map((status) => {
        const isSelected = selectedStatuses.includes(status);
        const pinCount = filterPins(pins, [status]).length;
        return (
          <Touchable
            key={status}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={`${VENUE_STATUS_LABELS[status]} ${pinCount}`}
            onPress={() => toggleStatus(status)}
            style={[styles.item, isSelected && getTint(status)]}
          >
            <Row gap="xs">
              <PinGlyph status={status} size={22} />
              <Text variant="bodyStrong">{pinCount}</Text>
            </Row>
            <Text
              variant="badge"
              color={isSelected ? status : 'textSecondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {VENUE_STATUS_LABELS[status]}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
  item: {
    ...surface,
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '21%',
    alignItems: 'center',
    gap: 2,
    paddingVertical: 6,
    borderRadius: radii.input,
  },
});
