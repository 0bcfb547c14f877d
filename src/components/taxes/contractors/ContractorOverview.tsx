import { router } from 'expo-router';

import { sumBy } from '@/lib/collections';
import type { ContractorSummary } from '@/lib/taxes/contractors';
import { useFormatter } from '@/state/settings';

import { AmountLine } from '../../AmountLine';
import { Card } from '../../Card';
import { Figure } from '../../Figure';
import { ListRow } from '../../ListRow';
import { Notice } from '../../Notice';
import { RowGroup } from '../../RowGroup';
import { SectionHeader } from '../../SectionHeader';
import { Text } from '../../Text';

interface ContractorOverviewProps {
  summary: ContractorSummary;
}

export function ContractorOverview({ summary: { year, threshold, contractors } }: ContractorOverviewProps) {
  const { formatAmount } = useFormatter();
  const paidCents = sumBy(contractors, (contractor) => contractor.paidCents);
  const processorCents = sumBy(contractors, (contractor) => contractor.processorCents);
  const flaggedCount = contractors.filter((contractor) => contractor.meetsThreshold).length;

  function openThresholdForm() {
    router.push({ pathname: '/taxes/threshold-form', params: { year } });
  }

  return (
    <>
      <Card>
        <Figure label="Paid to bandmates" amountCents={paidCents} />
        <AmountLine
          label="Cash, check or bank"
          amount={formatAmount(paidCents - processorCents)}
          color="person"
        />
        <AmountLine label="Card or payment app" amount={formatAmount(processorCents)} color="person" />
        {processorCents > 0 && <Text variant="caption">The processor reports card and app payments.</Text>}
      </Card>
      {threshold.needsConfirmation ? (
        <Notice
          title={`Confirm the ${year} threshold`}
          message={`It rises with inflation. For now this uses ${formatAmount(threshold.amountCents)}.`}
          onPress={openThresholdForm}
        />
      ) : (
        <RowGroup>
          <ListRow
            icon="flag"
            iconColor="date"
            title={`${year} threshold`}
            value={formatAmount(threshold.amountCents)}
            hasChevron
            onPress={openThresholdForm}
          />
        </RowGroup>
      )}
      <SectionHeader
        title="Bandmates"
        caption={`${flaggedCount} of ${contractors.length} reached the threshold`}
      />
    </>
  );
}
