import { deleteBackup } from '@/services/backup/manage-backup';
import { useAction } from '@/state/actions';
import { showToast } from '@/state/toast';

import { Button } from '../Button';
import { showConfirmation } from '../overlays/prompts';

export function DeleteBackupButton() {
  const [runDeletion, isDeleting] = useAction(async (context) => {
    await deleteBackup(context);
    showToast({ message: 'Your cloud backup is deleted.' });
  }, 'The backup couldn’t be deleted. Check your connection and try again.');

  async function confirmDeletion() {
    const isConfirmed = await showConfirmation({
      icon: 'trash-2',
      title: 'Delete your cloud backup?',
      message:
        'Every backup and receipt photo in the cloud is erased for good, and backup turns off. Nothing on this phone is deleted.',
      confirmLabel: 'Delete backup',
      isDestructive: true,
    });
    if (isConfirmed) await runDeletion();
  }

  return (
    <Button
      variant="destructive"
      icon="trash-2"
      label="Delete cloud backup"
      isBusy={isDeleting}
      onPress={confirmDeletion}
    />
  );
}
