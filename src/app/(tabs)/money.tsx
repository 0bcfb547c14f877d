import { router } from 'expo-router';
import { useState } from 'react';

import { ListRow } from '@/components/ListRow';
import { showAddEntryMenu } from '@/components/money/add-entry-menu';
import { BalanceCards } from '@/components/money/BalanceCards';
import { EntryFilterChips } from '@/components/money/EntryFilterChips';
import { EntryRow } from '@/components/money/EntryRow';
import { MonthSummaryCard } from '@/components/money/MonthSummaryCard';
import { PagedList } from '@/components/PagedList';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/screen/Screen';
import { TabHeader } from '@/components/screen/TabHeader';
import { StateMessage } from '@/components/StateMessage';
import { getMonth } from '@/lib/calendar-date';
import { NO_ENTRY_FILTER } from '@/lib/money-entry';
import { formatCount } from '@/lib/text';
import { useAction } from '@/state/actions';
import { useEntries, useUpcomingCommission } from '@/state/money-entries';
import { useFormatter, useToday } from '@/state/settings';

export default function MoneyScreen() {
  const currentMonth = getMonth(useToday());
  const [filter, setFilter] = useState(NO_ENTRY_FILTER);
  const [addEntry] = useAction((context) => showAddEntryMenu(context));
  const query = useEntries(filter);
  const { data: commission } = useUpcomingCommission();
  const { formatAmount } = useFormatter();
  const isFiltered = Object.values(filter).some((value) => value !== null);

  return (
    <Screen header={<TabHeader title="Money" addLabel="Add money entry" onAdd={addEntry} />}>
      <PagedList
        isGrouped
        query={query}
        header={
          <>
            <MonthSummaryCard
              lastMonth={currentMonth}
              selectedMonth={filter.month ?? currentMonth}
              onSelectMonth={(month) => setFilter({ ...filter, month })}
            />
            <BalanceCards />
            <RowGroup>
              <ListRow
                icon="briefcase"
                iconColor="date"
                title="Money & Taxes"
                subtitle="Invoices, monthly audit, 1099s, exports"
                onPress={() => router.push('/taxes')}
              />
              {commission && commission.entryCount > 0 && (
                <ListRow
                  icon="percent"
                  iconColor="expense"
                  title="Commission to come"
                  subtitle={`On ${formatCount(commission.entryCount, 'upcoming gig')}`}
                  value={formatAmount(-commission.amountCents)}
                  valueColor="expense"
                  hasChevron
                  onPress={() => setFilter({ kind: 'expense', category: 'commission', month: null })}
                />
              )}
            </RowGroup>
            {(isFiltered || query.items.length > 0) && (
              <EntryFilterChips filter={filter} onChange={setFilter} />
            )}
          </>
        }
        renderItem={(entry) => <EntryRow entry={entry} />}
        emptyState={
          isFiltered ? (
            <StateMessage
              icon="filter"
              color="potential"
              title="Nothing like that yet"
              message="No entry matches these filters."
              action={{ label: 'Show all entries', onPress: () => setFilter(NO_ENTRY_FILTER) }}
            />
          ) : (
            <StateMessage
              icon="dollar-sign"
              color="income"
              title="Tips, costs and miles"
              message="Gig pay is counted for you. Log the rest here."
              action={{ label: 'Add an entry', onPress: addEntry }}
            />
          )
        }
      />
    </Screen>
  );
}
