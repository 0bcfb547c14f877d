import { sumBy } from '@/lib/collections';
import { formatCount } from '@/lib/text';
import { useOwedPeople } from '@/state/money';
import { openPerson } from '@/state/people';
import { toListQuery } from '@/state/queries';
import { useFormatter } from '@/state/settings';

import { Avatar } from '../Avatar';
import { FigureCard } from '../FigureCard';
import { ListRow } from '../ListRow';
import { PagedList } from '../PagedList';
import { StateMessage } from '../StateMessage';

export function OwedPeopleList() {
  const query = toListQuery(useOwedPeople());
  const { formatAmount } = useFormatter();
  return (
    <PagedList
      isGrouped
      query={query}
      header={
        query.items.length > 0 && (
          <FigureCard
            label="Still to pay"
            amountCents={sumBy(query.items, (person) => person.owedCents)}
            caption="Unpaid cuts of gigs you’ve played. Open someone to settle up."
          />
        )
      }
      renderItem={(person) => (
        <ListRow
          leading={<Avatar name={person.name} />}
          title={person.name}
          subtitle={formatCount(person.openCutCount, 'gig')}
          value={formatAmount(person.owedCents)}
          valueColor="person"
          hasChevron
          onPress={() => openPerson(person.id)}
        />
      )}
      emptyState={
        <StateMessage
          icon="check-circle"
          color="income"
          title="All square"
          message="Unpaid cuts of gigs you’ve played show up here."
        />
      }
    />
  );
}
