import { z } from 'zod';

import { type Band, type BandMember, bandMemberSchema } from './band';
import { type CutDetail, type CutTerms, type PaySplit, recalculateCuts } from './cuts';
import { amountOrZeroField } from './fields';
import { formatAmountInput, formatPercentInput, parseAmountCents, parsePercentBasisPoints } from './money';

export const lineupRowSchema = bandMemberSchema.extend({
  /** Empty unless `isManual`. */
  amountCents: amountOrZeroField,
  isManual: z.boolean(),
  hasPayments: z.boolean(),
});

export type LineupRow = z.input<typeof lineupRowSchema>;

export function getMemberRow({ personId, personName, shareBasisPoints }: BandMember): LineupRow {
  return {
    personId,
    personName,
    shareBasisPoints: formatPercentInput(shareBasisPoints || null),
    amountCents: '',
    isManual: false,
    hasPayments: false,
  };
}

export function getCutRow(cut: CutDetail): LineupRow {
  return {
    ...getMemberRow(cut),
    amountCents: cut.isManual ? formatAmountInput(cut.amountCents) : '',
    isManual: cut.isManual,
    hasPayments: cut.payments.length > 0,
  };
}

/** Computes the cuts of rows that are still being typed. Invalid text counts as 0. */
export function previewCuts(rows: LineupRow[], split: PaySplit): CutTerms[] {
  const cuts = rows.map((row) => ({
    personId: row.personId,
    shareBasisPoints: parsePercentBasisPoints(row.shareBasisPoints) ?? 0,
    amountCents: parseAmountCents(row.amountCents) ?? 0,
    isManual: row.isManual,
  }));
  return recalculateCuts(cuts, split);
}

/**
 * Replaces the lineup with the members of `band`, or with nobody when it is null. A row that has
 * payments survives; outside the band it keeps its amount as a manual cut.
 */
export function replaceLineup(rows: LineupRow[], band: Band | null, split: PaySplit): LineupRow[] {
  const cuts = previewCuts(rows, split);
  const paidRows = rows
    .map((row, index) => ({
      ...row,
      isManual: true,
      amountCents: formatAmountInput(cuts[index]?.amountCents ?? 0),
    }))
    .filter((row) => row.hasPayments);
  const memberRows = (band?.members ?? []).map((member) => ({
    ...getMemberRow(member),
    hasPayments: paidRows.some((row) => row.personId === member.personId),
  }));
  return [
    ...memberRows,
    ...paidRows.filter((row) => !memberRows.some((member) => member.personId === row.personId)),
  ];
}
