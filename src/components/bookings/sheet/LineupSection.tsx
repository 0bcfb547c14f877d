import { describeCutBasis } from '@/lib/cuts';
import { joinParts } from '@/lib/text';
import { openPerson } from '@/state/people';
import { useFormatter } from '@/state/settings';

import type { BookingProps } from './booking-props';
import { Avatar } from '../../Avatar';
import { ListRow } from '../../ListRow';
import { RowGroup } from '../../RowGroup';
import { SectionHeader } from '../../SectionHeader';

export function LineupSection({ booking }: BookingProps) {
  const { formatAmount } = useFormatter();
  if (booking.cuts.length === 0) return null;
  return (
    <>
      <SectionHeader title="Lineup" />
      <RowGroup>
        {booking.cuts.map((cut) => (
          <ListRow
            key={cut.id}
            leading={<Avatar name={cut.personName} />}
            title={cut.personName}
            subtitle={joinParts([
              describeCutBasis(cut, booking.isSplitEvenly),
              formatAmount(cut.amountCents),
            ])}
            onPress={() => openPerson(cut.personId)}
          />
        ))}
      </RowGroup>
    </>
  );
}
