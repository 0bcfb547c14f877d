import { router } from 'expo-router';

import { formatRelativeDate } from '@/lib/date-format';
import { formatRecordCounts, formatRowCount } from '@/lib/import/preview';
import type { ImportSummary } from '@/lib/import/undo-log';
import { formatCount, joinParts } from '@/lib/text';
import { undoLastImport } from '@/services/import/undo-import';
import { useAction } from '@/state/actions';
import { useToday } from '@/state/settings';
import { showToast } from '@/state/toast';

import { Button } from '../Button';
import { Column, Row } from '../Flex';
import { HeroCard } from '../HeroCard';
import { Icon } from '../Icon';
import { showConfirmation } from '../overlays/prompts';
import { Text } from '../Text';
import { KIND_STYLES } from './kind-styles';

interface LastImportCardProps {
  summary: ImportSummary;
}

export function LastImportCard({ summary }: LastImportCardProps) {
  const { fileName, kind, date, addedCounts, rowCounts } = summary;
  const { label, href } = KIND_STYLES[kind];
  const today = useToday();

  const [undoImport, isUndoing] = useAction(async (context) => {
    const { keptCount } = await undoLastImport(context);
    showToast({
      message: joinParts(
        ['Import undone.', keptCount > 0 && `Kept ${formatCount(keptCount, 'item')} you’ve built on.`],
        ' ',
      ),
    });
  });

  async function confirmUndo() {
    const isConfirmed = await showConfirmation({
      title: 'Undo this import?',
      message: `This removes what ${fileName} added, with your edits to it. Anything you’ve built on since, like a gig you invoiced or a song in a setlist, stays.`,
      confirmLabel: 'Undo import',
      isDestructive: true,
    });
    if (isConfirmed) await undoImport();
  }
  return (
    <HeroCard>
      <Column gap="xs">
        <Row gap="sm">
          <Icon name="check-circle" color="onHero" size={14} />
          <Text variant="label" color="onHero">{`Imported ${formatRelativeDate(date, today)}`}</Text>
        </Row>
        <Text variant="subtitle" role="heading">
          {formatRecordCounts(addedCounts) || formatCount(rowCounts.updated, 'update')}
        </Text>
        <Text variant="caption" color="onHero">
          {joinParts([
            fileName,
            rowCounts.duplicate > 0 && `${formatCount(rowCounts.duplicate, 'duplicate')} skipped`,
            rowCounts.rejected > 0 && `${formatRowCount(rowCounts.rejected)} left out`,
          ])}
        </Text>
      </Column>
      <Row gap="sm" isWrapping>
        <Button
          isCompact
          isFlexible
          variant="onHero"
          label={`See ${label.toLowerCase()}`}
          onPress={() => router.dismissTo(href)}
        />
        <Button
          isCompact
          isFlexible
          variant="secondary"
          icon="rotate-ccw"
          label="Undo"
          isBusy={isUndoing}
          onPress={confirmUndo}
        />
      </Row>
    </HeroCard>
  );
}
