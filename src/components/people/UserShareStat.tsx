import { type Control, useWatch } from 'react-hook-form';

import { type BandFormValues, type BandInput, describeUserShare } from '@/lib/band';
import { parsePercentBasisPoints } from '@/lib/money';

import { Stat } from '../Stat';

interface UserShareStatProps {
  control: Control<BandFormValues, unknown, BandInput>;
}

/** The user's remainder, while the percentages are being typed. */
export function UserShareStat({ control }: UserShareStatProps) {
  const [isSplitEvenly, rows] = useWatch({ control, name: ['isSplitEvenly', 'members'] });
  const members = rows.map((row) => ({
    shareBasisPoints: parsePercentBasisPoints(row.shareBasisPoints) ?? 0,
  }));
  return <Stat label="You keep" value={describeUserShare({ isSplitEvenly, members })} color="income" />;
}
