import { router } from 'expo-router';

import { formatCount } from '@/lib/text';
import type { TaxYear } from '@/services/taxes/tax-year';

import { UnsettledBookingRow } from './UnsettledBookingRow';
import { ListRow } from '../../ListRow';
import { Notice } from '../../Notice';
import { RowGroup } from '../../RowGroup';

interface UnsettledSectionProps {
  taxYear: TaxYear;
}

export function UnsettledSection({
  taxYear: { year, unsettledBookings, unsettledCount },
}: UnsettledSectionProps) {
  return (
    <>
      <Notice
        title={`${formatCount(unsettledCount, 'gig isn’t', 'gigs aren’t')} settled`}
        message="Their money counts once it’s marked paid."
      />
      <RowGroup>
        {unsettledBookings.map((booking) => (
          <UnsettledBookingRow key={booking.id} booking={booking} />
        ))}
        {unsettledCount > unsettledBookings.length && (
          <ListRow
            title={`See all ${unsettledCount}`}
            onPress={() => router.push({ pathname: '/taxes/unsettled', params: { year } })}
          />
        )}
      </RowGroup>
    </>
  );
}
