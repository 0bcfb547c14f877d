import type { Person } from '@/lib/person';
import { openTaxIdForm, useMaskedTaxId } from '@/state/taxes';
import { useHasFeature } from '@/state/tier';

import { ListRow } from '../ListRow';
import { LockedRow } from '../LockedRow';
import { Notice } from '../Notice';
import { RowGroup } from '../RowGroup';

interface TaxIdCardProps {
  person: Person;
}

export function TaxIdCard({ person }: TaxIdCardProps) {
  const { data: maskedTaxId, isError, refetch } = useMaskedTaxId(person.id);
  const hasFeature = useHasFeature('contractorSummaries');

  if (isError)
    return <Notice title="The tax ID couldn’t be read" message="Tap to try again." onPress={refetch} />;
  if (!hasFeature && !maskedTaxId) return <LockedRow feature="contractorSummaries" title="Tax ID" />;
  return (
    <RowGroup>
      <ListRow
        icon="shield"
        iconColor="person"
        title="Tax ID"
        subtitle={maskedTaxId === null ? 'Add it for their 1099' : maskedTaxId}
        onPress={() => openTaxIdForm(person.id)}
      />
    </RowGroup>
  );
}
