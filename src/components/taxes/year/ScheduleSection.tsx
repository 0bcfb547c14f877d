import { router } from 'expo-router';

import { listUsedLines } from '@/lib/taxes/tax-summary';
import type { TaxYear } from '@/services/taxes/tax-year';

import { TaxLineRow } from './TaxLineRow';
import { RowGroup } from '../../RowGroup';
import { SectionHeader } from '../../SectionHeader';
import { StateMessage } from '../../StateMessage';
import { Text } from '../../Text';

interface ScheduleSectionProps {
  taxYear: TaxYear;
}

export function ScheduleSection({ taxYear }: ScheduleSectionProps) {
  if (taxYear.recordCount === 0) {
    return (
      <StateMessage
        icon="book-open"
        color="date"
        title={`Nothing paid in ${taxYear.year}`}
        message="Payments, tips, expenses and miles land here, sorted for Schedule C."
        action={{
          label: 'Add an entry',
          onPress: () => router.push({ pathname: '/money/entry-form', params: { kind: 'expense' } }),
        }}
      />
    );
  }
  return (
    <>
      <SectionHeader title="Schedule C" caption="Tap a line for its records" />
      <RowGroup>
        {listUsedLines(taxYear).map((line) => (
          <TaxLineRow key={line.id} line={line} taxYear={taxYear} />
        ))}
      </RowGroup>
      <Text variant="caption">A summary for your US tax preparer. Showtally doesn’t work out any tax.</Text>
    </>
  );
}
