import { useState } from 'react';

import type { ContractorExportRequest } from '@/services/exports/contractor-export';

import { Button } from '../../Button';
import { CheckRow } from '../../CheckRow';
import { Sheet } from '../../overlays/Sheet';
import { RowGroup } from '../../RowGroup';

export type ContractorExportChoice = Omit<ContractorExportRequest, 'year'>;

interface ContractorExportSheetProps {
  year: number;
  onResolve: (choice: ContractorExportChoice | null) => void;
}

export function ContractorExportSheet({ year, onResolve }: ContractorExportSheetProps) {
  // Not remembered, so that each export of tax IDs is a deliberate choice.
  const [includesTaxIds, setIncludesTaxIds] = useState(false);
  return (
    <Sheet title={`1099 summary for ${year}`} onClose={() => onResolve(null)}>
      <RowGroup>
        <CheckRow
          icon="shield"
          iconColor="person"
          title="Include tax IDs"
          subtitle="Anyone who gets the file can read them"
          isChecked={includesTaxIds}
          onToggle={() => setIncludesTaxIds(!includesTaxIds)}
        />
      </RowGroup>
      <Button
        label="Share PDF"
        icon="file-text"
        onPress={() => onResolve({ format: 'pdf', includesTaxIds })}
      />
      <Button
        label="Share spreadsheet"
        icon="grid"
        variant="secondary"
        onPress={() => onResolve({ format: 'csv', includesTaxIds })}
      />
    </Sheet>
  );
}
