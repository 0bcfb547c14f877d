export function VenueMap(props: { onAddVenue: () => void }) {
  return null;
}
