import { sumAmountCents } from '@/lib/collections';
import type { Person } from '@/lib/person';
import { formatCount } from '@/lib/text';
import { useAction } from '@/state/actions';
import { usePersonBalance } from '@/state/money';
import { useFormatter } from '@/state/settings';

import { AmountLine } from '../AmountLine';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { Card } from '../Card';
import { Figure } from '../Figure';
import { Row } from '../Flex';
import { promptCutsPaid } from '../money/mark-paid';
import { QueryContent } from '../QueryContent';

interface PersonBalanceProps {
  person: Person;
}

/** What the person is owed now, and what was owed and paid in each year. */
export function PersonBalance({ person }: PersonBalanceProps) {
  const { formatAmount } = useFormatter();
  const query = usePersonBalance(person.id);
  const openCuts = query.data?.openCuts ?? [];
  const owedCents = sumAmountCents(openCuts);

  const [settleUp] = useAction((context) =>
    promptCutsPaid(
      context,
      openCuts.map((cut) => cut.id),
      { title: `${formatAmount(owedCents)} to ${person.name}, for ${formatCount(openCuts.length, 'gig')}` },
    ),
  );

  return (
    <QueryContent query={query}>
      {({ years }) => (
        <Card>
          <Row isWrapping justify="space-between" gap="sm">
            <Figure label="You owe" amountCents={owedCents} />
            {owedCents > 0 ? (
              <Button label="Settle up" isCompact onPress={settleUp} />
            ) : (
              <Badge label="All square" icon="check" color="income" />
            )}
          </Row>
          {years.map((totals) => (
            <AmountLine
              key={totals.year}
              label={
                totals.owedCents > 0
                  ? `${totals.year} · ${formatAmount(totals.owedCents)} owed`
                  : String(totals.year)
              }
              amount={`${formatAmount(totals.paidCents)} paid`}
            />
          ))}
        </Card>
      )}
    </QueryContent>
  );
}
