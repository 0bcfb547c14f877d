import type { Booking } from './booking';
import { type Cut, type CutDetail, type CutTerms, recalculateCuts } from './cuts';

/**
 * Builds the cuts of `booking` for `lineup`. A person who already has a cut keeps its id, and so its
 * payments. A cut that has payments survives outside the lineup, as a manual cut.
 */
export function buildCuts(
  booking: Booking,
  lineup: CutTerms[],
  existingCuts: CutDetail[],
  createId: () => string,
): Cut[] {
  const survivingCuts = existingCuts
    .filter((cut) => cut.payments.length > 0 && !lineup.some((terms) => terms.personId === cut.personId))
    .map((cut) => ({ ...cut, isManual: true }));

  return [...recalculateCuts(lineup, booking), ...survivingCuts].map((terms, sortIndex) => ({
    ...terms,
    id: existingCuts.find((cut) => cut.personId === terms.personId)?.id ?? createId(),
    bookingId: booking.id,
    sortIndex,
  }));
}
