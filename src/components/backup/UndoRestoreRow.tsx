import { undoRestore } from '@/services/backup/restore-backup';
import { useAction } from '@/state/actions';
import { showToast } from '@/state/toast';

import { showConfirmation } from '../overlays/prompts';
import { SuggestionRow } from '../SuggestionRow';
import { useInstantFormatter } from './use-instant-formatter';

interface UndoRestoreRowProps {
  deadlineMs: number;
  onUndone?: () => void;
}

export function UndoRestoreRow({ deadlineMs, onUndone }: UndoRestoreRowProps) {
  const formatInstant = useInstantFormatter();
  const [confirmUndo] = useAction(async (context) => {
    const isConfirmed = await showConfirmation({
      icon: 'rotate-ccw',
      title: 'Undo the restore?',
      message:
        'This phone goes back to what it held before. Anything you’ve changed since the restore is lost.',
      confirmLabel: 'Undo restore',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await undoRestore(context);
    showToast({ message: 'Your earlier data is back.' });
    onUndone?.();
  }, 'The restore couldn’t be undone, so nothing was changed. Try again.');

  return (
    <SuggestionRow
      icon="rotate-ccw"
      iconColor="date"
      title="Undo the restore"
      subtitle={`Possible until ${formatInstant(deadlineMs)}`}
      onPress={confirmUndo}
    />
  );
}
