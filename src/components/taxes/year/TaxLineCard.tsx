import { isTrip } from '@/lib/taxes/ledger';
import { formatTaxLineNumber, TAX_ITEM_LABELS } from '@/lib/taxes/schedule-c';
import { listLineBreakdown, listLineNotes } from '@/lib/taxes/tax-summary';
import type { TaxLineDetail } from '@/services/taxes/tax-year';
import { useFormatter } from '@/state/settings';

import { AmountLine } from '../../AmountLine';
import { Card } from '../../Card';
import { Figure } from '../../Figure';
import { MileageRateNote } from '../../money/MileageRateNote';
import { Text } from '../../Text';

interface TaxLineCardProps {
  line: TaxLineDetail;
  year: number;
}

export function TaxLineCard({ line, year }: TaxLineCardProps) {
  const { formatExactAmount } = useFormatter();
  return (
    <Card>
      <Figure label={`${year} · ${formatTaxLineNumber(line.id)}`} amountCents={line.amountCents} />
      {listLineBreakdown(line).map(({ taxItem, amountCents }) => (
        <AmountLine
          key={taxItem}
          label={TAX_ITEM_LABELS[taxItem]}
          amount={formatExactAmount(amountCents)}
          color={taxItem === 'undeductedFuel' ? 'textSecondary' : 'textPrimary'}
        />
      ))}
      {listLineNotes(line).map((note) => (
        <Text key={note} variant="caption">
          {note}
        </Text>
      ))}
      <MileageRateNote entries={line.records.filter(isTrip).map((trip) => trip.entry)} />
    </Card>
  );
}
