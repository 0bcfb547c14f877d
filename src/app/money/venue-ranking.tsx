import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { PeriodStepper } from '@/components/PeriodStepper';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { StateMessage } from '@/components/StateMessage';
import { Text } from '@/components/Text';
import { getYear } from '@/lib/calendar-date';
import { formatCount, joinParts } from '@/lib/text';
import { useVenueRanking } from '@/state/money';
import { toListQuery } from '@/state/queries';
import { useFormatter, useToday } from '@/state/settings';
import { openVenue } from '@/state/venues';
import { getAmountColor } from '@/theme';

const HIGHLIGHTED_RANK_COUNT = 3;

export default function VenueRankingScreen() {
  const [year, setYear] = useState(getYear(useToday()));
  const { formatAmount } = useFormatter();
  return (
    <Screen header={<ScreenHeader title="Best venues" />}>
      <PagedList
        isGrouped
        query={toListQuery(useVenueRanking(year))}
        header={
          <PeriodStepper
            unit="year"
            title={String(year)}
            caption="Profit from completed gigs"
            onStep={(step) => setYear(year + step)}
          />
        }
        renderItem={(venue) => (
          <ListRow
            leading={
              <Text
                variant="heading"
                color={venue.rank <= HIGHLIGHTED_RANK_COUNT ? 'date' : 'textSecondary'}
                style={styles.rank}
              >
                {venue.rank}
              </Text>
            }
            title={venue.name}
            subtitle={joinParts([
              formatCount(venue.bookingCount, 'gig'),
              venue.hourlyProfitCents !== null && `${formatAmount(venue.hourlyProfitCents)} an hour`,
            ])}
            value={formatAmount(venue.profitCents)}
            valueColor={getAmountColor(venue.profitCents)}
            onPress={() => openVenue(venue.id)}
          />
        )}
        emptyState={
          <StateMessage
            icon="award"
            color="date"
            title={`No completed gigs in ${year}`}
            message="Wrap up a gig to see which rooms pay you best."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  rank: { minWidth: 26, textAlign: 'center' },
});
