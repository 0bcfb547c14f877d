import { Platform } from 'react-native';

import { buildDirectionsUrl } from '@/lib/links';
import { getVenueDestination, type Venue } from '@/lib/venue';
import { openLink } from '@/services/links';
import { useAction } from '@/state/actions';

/** Returns the handler that opens the phone's maps app at `venue`. */
export function useDirections(venue: Venue) {
  const [openDirections] = useAction((context) =>
    openLink(context, buildDirectionsUrl(getVenueDestination(venue), Platform.OS)),
  );
  return openDirections;
}
