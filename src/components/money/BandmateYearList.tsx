import { useState } from 'react';

import { getYear } from '@/lib/calendar-date';
import { sumBy } from '@/lib/collections';
import { useBandmateTotals } from '@/state/money';
import { openPerson } from '@/state/people';
import { toListQuery } from '@/state/queries';
import { useFormatter, useToday } from '@/state/settings';

import { Avatar } from '../Avatar';
import { FigureCard } from '../FigureCard';
import { ListRow } from '../ListRow';
import { PagedList } from '../PagedList';
import { PeriodStepper } from '../PeriodStepper';
import { StateMessage } from '../StateMessage';

export function BandmateYearList() {
  const [year, setYear] = useState(getYear(useToday()));
  const query = toListQuery(useBandmateTotals(year));
  const { formatAmount } = useFormatter();
  const owedCents = sumBy(query.items, (person) => person.owedCents);

  return (
    <PagedList
      isGrouped
      query={query}
      header={
        <>
          <PeriodStepper unit="year" title={String(year)} onStep={(step) => setYear(year + step)} />
          {query.items.length > 0 && (
            <FigureCard
              label={`Paid in ${year}`}
              amountCents={sumBy(query.items, (person) => person.paidCents)}
              caption={`By date paid. ${owedCents > 0 ? formatAmount(owedCents) : 'Nothing'} is still owed for ${year} gigs.`}
            />
          )}
        </>
      }
      renderItem={(person) => (
        <ListRow
          leading={<Avatar name={person.name} />}
          title={person.name}
          subtitle={person.owedCents > 0 ? `${formatAmount(person.owedCents)} still owed` : 'All square'}
          subtitleColor={person.owedCents > 0 ? 'date' : undefined}
          value={formatAmount(person.paidCents)}
          valueColor="person"
          hasChevron
          onPress={() => openPerson(person.id)}
        />
      )}
      emptyState={
        <StateMessage
          icon="users"
          color="person"
          title={`Nothing in ${year}`}
          message="What you owe and pay your bandmates adds up here."
        />
      }
    />
  );
}
