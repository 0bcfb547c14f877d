import { FigureCard } from '@/components/FigureCard';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { StateMessage } from '@/components/StateMessage';
import { getBookingName } from '@/lib/booking';
import { sumBy } from '@/lib/collections';
import { formatShortDate } from '@/lib/date-format';
import { joinParts } from '@/lib/text';
import type { Receivable } from '@/services/money/balances';
import { openBooking } from '@/state/bookings';
import { useReceivables } from '@/state/money';
import { toListQuery } from '@/state/queries';
import { useFormatter, useToday } from '@/state/settings';

export default function OwedToYouScreen() {
  const query = toListQuery(useReceivables());
  const { formatAmount } = useFormatter();
  const today = useToday();

  function renderReceivable(booking: Receivable) {
    const dueText = booking.invoiceDueDate && `due ${formatShortDate(booking.invoiceDueDate, today)}`;
    return (
      <ListRow
        icon={booking.invoiceDueDate ? 'file-text' : 'clock'}
        iconColor={booking.isOverdue ? 'expense' : 'date'}
        title={getBookingName(booking)}
        subtitle={joinParts([formatShortDate(booking.date, today), booking.isOverdue ? 'overdue' : dueText])}
        subtitleColor={booking.isOverdue ? 'expense' : undefined}
        value={formatAmount(booking.owedCents)}
        valueColor="income"
        hasChevron
        onPress={() => openBooking(booking.id)}
      />
    );
  }

  return (
    <Screen header={<ScreenHeader title="Owed to you" />}>
      <PagedList
        isGrouped
        query={query}
        header={
          query.items.length > 0 && (
            <FigureCard
              label="Still to collect"
              amountCents={sumBy(query.items, (booking) => booking.owedCents)}
              caption="For gigs you’ve played or invoiced, oldest first."
            />
          )
        }
        renderItem={renderReceivable}
        emptyState={
          <StateMessage
            icon="check-circle"
            color="income"
            title="Nobody owes you"
            message="Any gig you’ve played and not been paid for shows up here."
          />
        }
      />
    </Screen>
  );
}
