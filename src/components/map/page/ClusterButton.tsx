import { MARKER_SPACING_PIXELS } from '@/lib/map/clusters';
import { filterPins, type Pin } from '@/lib/map/pins';
import { VENUE_STATUS_LABELS, VENUE_STATUSES, type VenueStatus } from '@/lib/venue';
import { colors } from '@/theme';
import { markerShadow } from '@/theme/map';

import { Text } from '../../Text';

interface ClusterButtonProps {
  pins: Pin[];
  onPress: () => void;
}

interface StatusCount {
  status: VenueStatus;
  pinCount: number;
}

function buildRingGradient(statusCounts: StatusCount[], totalCount: number): string {
  let endTurn = 0;
  const stops = statusCounts.map(({ status, pinCount }) => {
    endTurn += pinCount / totalCount;
    return `${colors[status]} 0 ${endTurn}turn`;
  });
  return `conic-gradient(${stops.join(', ')})`;
}

/** The number of venues, in a ring that shows the share of each status. */
export function ClusterButton({ pins, onPress }: ClusterButtonProps) {
  const statusCounts = VENUE_STATUSES.map((status) => ({
    status,
    pinCount: filterPins(pins, [status]).length,
  })).filter(({ pinCount }) => pinCount > 0);
  const summary = statusCounts.map(({ status, pinCount }) => `${pinCount} ${VENUE_STATUS_LABELS[status]}`);
  const ringStyle = {
    width: MARKER_SPACING_PIXELS,
    height: MARKER_SPACING_PIXELS,
    background: buildRingGradient(statusCounts, pins.length),
    boxShadow: markerShadow,
  };

  return (
    <button
      type="button"
      className="map-button"
      aria-label={`${pins.length} venues: ${summary.join(', ')}`}
      onClick={onPress}
    >
      <span className="map-cluster-ring" style={ringStyle}>
        <span className="map-cluster-count" style={{ background: colors.screenBackground }}>
          <Text variant="captionStrong">{pins.length}</Text>
        </span>
      </span>
    </button>
  );
}
