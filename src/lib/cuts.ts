import { sumBy } from './collections';
import { calculateShareCents, formatPercent, FULL_SHARE_BASIS_POINTS } from './money';
import type { CutPayment } from './payment';

/** One bandmate's part of a booking's pay. */
export interface CutTerms {
  personId: string;
  /** Retained while the cut is manual, so that it can return to its percent. */
  shareBasisPoints: number;
  amountCents: number;
  isManual: boolean;
}

export interface Cut extends CutTerms {
  id: string;
  bookingId: string;
  sortIndex: number;
}

export interface CutDetail extends Cut {
  personName: string;
  payments: CutPayment[];
}

export interface PaySplit {
  payCents: number;
  isSplitEvenly: boolean;
}

/**
 * Recomputes the cuts for `payCents`. Manual cuts keep their amount. An even split counts the user,
 * who keeps the cents that do not divide.
 */
export function recalculateCuts<Terms extends CutTerms>(cuts: Terms[], split: PaySplit): Terms[] {
  return cuts.map((cut) => {
    if (cut.isManual) return cut;
    const amountCents = split.isSplitEvenly
      ? Math.floor(split.payCents / (cuts.length + 1))
      : calculateShareCents(split.payCents, cut.shareBasisPoints);
    return { ...cut, amountCents };
  });
}

export function calculateUserShareBasisPoints(members: { shareBasisPoints: number }[]): number {
  return FULL_SHARE_BASIS_POINTS - sumBy(members, (member) => member.shareBasisPoints);
}

/** Returns the message for percentages above 100 in total, else null. */
export function describeShareOverflow(members: { shareBasisPoints: number }[]): string | null {
  const totalBasisPoints = sumBy(members, (member) => member.shareBasisPoints);
  return totalBasisPoints > FULL_SHARE_BASIS_POINTS
    ? `The cuts add up to ${formatPercent(totalBasisPoints)}. Keep them to 100% or less.`
    : null;
}

export function describeCutBasis(
  cut: Pick<CutTerms, 'isManual' | 'shareBasisPoints'>,
  isSplitEvenly: boolean,
): string {
  if (cut.isManual) return 'Set by hand';
  return isSplitEvenly ? 'Even split' : `${formatPercent(cut.shareBasisPoints)} of pay`;
}
