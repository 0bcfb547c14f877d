import { sumBy } from '@/lib/collections';
import { formatCount } from '@/lib/text';
import { useOwedPeople } from '@/state/money';
import { useFormatter } from '@/state/settings';

import { Stat } from '../Stat';

export function OwedToBandStat() {
  const { formatAmount } = useFormatter();
  const { data: people } = useOwedPeople();
  return (
    <Stat
      label="You owe"
      value={people ? formatAmount(sumBy(people, (person) => person.owedCents)) : '–'}
      caption={formatCount(people?.length ?? 0, 'bandmate')}
      color="person"
    />
  );
}
