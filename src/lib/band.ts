import { z } from 'zod';

import { calculateUserShareBasisPoints, describeShareOverflow } from './cuts';
import { createNameField, percentOrZeroField } from './fields';
import { formatPercent, formatPercentInput, parsePercentBasisPoints } from './money';

export interface BandMember {
  personId: string;
  personName: string;
  shareBasisPoints: number;
}

export interface Band {
  id: string;
  name: string;
  /** Divides the pay by headcount, ignoring the members' percentages. */
  isSplitEvenly: boolean;
  /** The other members. The user's share is the remainder. */
  members: BandMember[];
}

export const bandMemberSchema = z.object({
  personId: z.string(),
  personName: z.string(),
  shareBasisPoints: percentOrZeroField,
});

/** An even split hides the percents, so invalid text in one must not fail the validation. */
export function clearInvalidPercents<Row extends { shareBasisPoints: string }>(rows: Row[]): Row[] {
  return rows.map((row) =>
    parsePercentBasisPoints(row.shareBasisPoints) === null ? { ...row, shareBasisPoints: '' } : row,
  );
}

const bandFieldsSchema = z.object({
  name: createNameField('Give the band a name.'),
  isSplitEvenly: z.boolean(),
  members: z.array(bandMemberSchema).min(1, 'Add at least one other member.'),
});

export type BandFormValues = z.input<typeof bandFieldsSchema>;

export const bandFormSchema = z
  .custom<BandFormValues>()
  .transform((values) =>
    values.isSplitEvenly ? { ...values, members: clearInvalidPercents(values.members) } : values,
  )
  .pipe(bandFieldsSchema)
  .superRefine((band, context) => {
    const message = band.isSplitEvenly ? null : describeShareOverflow(band.members);
    if (message) context.addIssue({ code: 'custom', path: ['members'], message });
  });

export type BandInput = z.output<typeof bandFormSchema>;

export function getBandFormValues(band: Partial<Band>): BandFormValues {
  return {
    name: band.name ?? '',
    isSplitEvenly: band.isSplitEvenly ?? false,
    members: (band.members ?? []).map((member) => ({
      ...member,
      shareBasisPoints: formatPercentInput(member.shareBasisPoints),
    })),
  };
}

/** "60%", or "1/3" for an even split. */
export function describeUserShare(band: {
  isSplitEvenly: boolean;
  members: { shareBasisPoints: number }[];
}): string {
  return band.isSplitEvenly && band.members.length > 0
    ? `1/${band.members.length + 1}`
    : formatPercent(calculateUserShareBasisPoints(band.members));
}
