import { useUnsettledBookings } from '@/state/taxes';

import { UnsettledBookingRow } from './UnsettledBookingRow';
import { PagedList } from '../../PagedList';
import { goBack } from '../../screen/navigation';
import { Screen } from '../../screen/Screen';
import { ScreenHeader } from '../../screen/ScreenHeader';
import { StateMessage } from '../../StateMessage';

interface UnsettledListProps {
  year: number;
}

export function UnsettledList({ year }: UnsettledListProps) {
  return (
    <Screen header={<ScreenHeader title="Gigs to settle" />}>
      <PagedList
        isGrouped
        query={useUnsettledBookings(year)}
        renderItem={(booking) => <UnsettledBookingRow booking={booking} />}
        emptyState={
          <StateMessage
            icon="check-circle"
            color="income"
            title="All settled"
            message={`Every gig you’ve played through ${year} is paid, and so is the band.`}
            action={{ label: 'Back to the tax year', onPress: goBack }}
          />
        }
      />
    </Screen>
  );
}
