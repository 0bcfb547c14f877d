import { z } from 'zod';

import { calculateUserShareBasisPoints, describeShareOverflow } from './cuts';
import { createNameField, percentOrZeroField } from './fields';
import { formatPercent, formatPercentInput } from './money';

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

export const bandFormSchema = z
  .object({
    name: createNameField('Give the band a name.'),
    isSplitEvenly: z.boolean(),
    members: z.array(bandMemberSchema).min(1, 'Add at least one other member.'),
  })
  .superRefine((band, context) => {
    const message = band.isSplitEvenly ? null : describeShareOverflow(band.members);
    if (message) context.addIssue({ code: 'custom', path: ['members'], message });
  });

export type BandFormValues = z.input<typeof bandFormSchema>;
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
