import { assignColumn } from '@/lib/import/column-matching';
import { type FieldId, IMPORT_FIELDS } from '@/lib/import/fields';
import { FIELD_IDS_BY_KIND, listMissingFields } from '@/lib/import/kinds';
import { type ImportColumn, type ImportSetup, listColumns } from '@/lib/import/setup';
import { setImportSetup } from '@/state/import';

import { showMenu } from '../overlays/prompts';
import { PagedList } from '../PagedList';
import { RowGroup } from '../RowGroup';
import { SwitchRow } from '../SwitchRow';
import { Text } from '../Text';
import { ColumnRow } from './ColumnRow';
import { MissingFieldsNotice } from './MissingFieldsNotice';

interface ColumnListProps {
  setup: ImportSetup;
}

export function ColumnList({ setup }: ColumnListProps) {
  const columns = listColumns(setup);

  function describeCurrentColumn(fieldId: FieldId, { index }: ImportColumn): string | undefined {
    const currentColumn = columns.find((other) => other.fieldId === fieldId && other.index !== index);
    return currentColumn && `Instead of “${currentColumn.header}”`;
  }

  async function chooseField(column: ImportColumn) {
    const fieldOptions = FIELD_IDS_BY_KIND[setup.kind].map((fieldId) => ({
      value: fieldId,
      label: IMPORT_FIELDS[fieldId].label,
      description: describeCurrentColumn(fieldId, column),
    }));
    const choice = await showMenu<FieldId | 'none'>({
      title: `What’s in “${column.header}”?`,
      options: [{ value: 'none', label: 'Leave it out' }, ...fieldOptions],
      selectedValue: column.fieldId ?? 'none',
    });
    if (!choice) return;
    setImportSetup({
      ...setup,
      columns: assignColumn(setup.columns, column.index, choice === 'none' ? null : choice),
    });
  }
  return (
    <PagedList
      isGrouped
      query={{ items: columns.map((column) => ({ ...column, id: String(column.index) })) }}
      renderItem={(column) => <ColumnRow column={column} onPress={() => chooseField(column)} />}
      emptyState={null}
      header={
        <>
          <Text color="textSecondary">Tap a column to say what it holds.</Text>
          <MissingFieldsNotice fieldIds={listMissingFields(setup.kind, setup.columns)} />
        </>
      }
      footer={
        <RowGroup>
          <SwitchRow
            title={`Row ${setup.rows[setup.headerIndex]?.rowNumber} is the header`}
            subtitle="Turn this off to import that row too."
            isOn={setup.hasHeader}
            onChange={(hasHeader) => setImportSetup({ ...setup, hasHeader })}
          />
        </RowGroup>
      }
    />
  );
}
