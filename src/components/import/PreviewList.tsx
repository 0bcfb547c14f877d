import { router } from 'expo-router';
import { useState } from 'react';

import { countRowsByStatus, ROW_STATUSES, type RowStatus } from '@/lib/import/preview';
import type { ImportSetup } from '@/lib/import/setup';
import { FIRST_PAGE } from '@/lib/page';
import { FEATURE_RULES } from '@/lib/tiers';
import type { CheckedPreview } from '@/services/import/import-file';
import { openUpgrade } from '@/state/actions';

import { Chip } from '../Chip';
import { ChipScroller } from '../ChipScroller';
import { Notice } from '../Notice';
import { PagedList } from '../PagedList';
import { Text } from '../Text';
import { FileSummaryCard } from './FileSummaryCard';
import { ImportChoices } from './ImportChoices';
import { MissingFieldsNotice } from './MissingFieldsNotice';
import { PreviewRowItem } from './PreviewRowItem';
import { ROW_STYLES } from './row-styles';

interface PreviewListProps {
  setup: ImportSetup;
  preview: CheckedPreview;
}

export function PreviewList({ setup, preview }: PreviewListProps) {
  const { rows, lockedFeature } = preview;
  const [chosenStatus, setChosenStatus] = useState<RowStatus>('added');
  const [rowLimit, setRowLimit] = useState(FIRST_PAGE.limit);
  const rowCounts = countRowsByStatus(rows);
  const statuses = ROW_STATUSES.filter((status) => rowCounts[status] > 0);
  const selectedStatus = statuses.includes(chosenStatus) ? chosenStatus : statuses[0];
  const explanation = selectedStatus && ROW_STYLES[selectedStatus].explanation;
  const items = rows
    .filter((row) => row.status === selectedStatus)
    .slice(0, rowLimit)
    .map((row) => ({ ...row, id: String(row.rowNumber) }));

  return (
    <PagedList
      isGrouped
      query={{ items, loadNextPage: () => setRowLimit(items.length + FIRST_PAGE.limit) }}
      renderItem={(row) => <PreviewRowItem row={row} />}
      emptyState={null}
      header={
        <>
          <FileSummaryCard setup={setup} addedCounts={preview.addedCounts} />
          <MissingFieldsNotice
            fieldIds={preview.missingFields}
            onPress={() => router.push('/import/columns')}
          />
          {lockedFeature && (
            <Notice
              icon="lock"
              title="This file needs Premium"
              message={FEATURE_RULES[lockedFeature].lockedMessage}
              onPress={() => openUpgrade(lockedFeature)}
            />
          )}
          {setup.isOwnExport && setup.kind === 'gigs' && (
            <Notice
              icon="info"
              color="booked"
              title="Import your books and mileage too"
              message="Tips, expenses, bandmate pay and miles come from those two exports."
            />
          )}
          <ImportChoices setup={setup} questions={preview.questions} />
          <ChipScroller>
            {statuses.map((status) => (
              <Chip
                key={status}
                label={`${ROW_STYLES[status].label} ${rowCounts[status].toLocaleString('en-US')}`}
                color={ROW_STYLES[status].color}
                dotColor={ROW_STYLES[status].color}
                isSelected={status === selectedStatus}
                onPress={() => setChosenStatus(status)}
              />
            ))}
          </ChipScroller>
          {explanation ? <Text variant="caption">{explanation}</Text> : null}
        </>
      }
    />
  );
}
