import type { Venue } from '@/lib/venue';

export function VenueLocationRow(props: { venue: Venue }) {
  return null;
}
