import type { SnapshotDescription } from '@/lib/backup/snapshot';
import { formatCount } from '@/lib/text';
import type { FoundBackup } from '@/services/backup/find-backup';

import { showMenu } from '../overlays/prompts';
import { SuggestionRow } from '../SuggestionRow';
import { useInstantFormatter } from './use-instant-formatter';

export interface SnapshotChoiceProps {
  backup: FoundBackup;
  /** The chosen one of `backup.snapshots`. */
  description: SnapshotDescription;
  onChoose: (description: SnapshotDescription) => void;
}

export function SnapshotMenuRow({ backup, description, onChoose }: SnapshotChoiceProps) {
  const formatInstant = useInstantFormatter();
  if (backup.snapshots.length === 1) return null;

  function getOptionNote({ revision }: SnapshotDescription): string | undefined {
    if (revision === backup.latest.revision) return 'Latest';
    return revision === backup.localCopy?.description.revision ? 'The one you replaced' : undefined;
  }

  async function chooseSnapshot() {
    const options = backup.snapshots.map((snapshot) => ({
      value: snapshot,
      label: formatInstant(snapshot.createdAt),
      description: getOptionNote(snapshot),
    }));
    const chosenSnapshot = await showMenu({ title: 'Choose a backup', options, selectedValue: description });
    if (chosenSnapshot) onChoose(chosenSnapshot);
  }

  return (
    <SuggestionRow
      icon="clock"
      iconColor="date"
      title="Choose another date"
      subtitle={`${formatCount(backup.snapshots.length, 'backup')} to pick from`}
      onPress={chooseSnapshot}
    />
  );
}
