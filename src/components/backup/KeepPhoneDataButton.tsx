import { LOCAL_COPY_DAYS } from '@/lib/backup/backup-state';
import { runBackupQueue } from '@/services/backup/backup-queue';
import type { FoundBackup } from '@/services/backup/find-backup';
import { keepPhoneData } from '@/services/backup/manage-backup';
import { useAction } from '@/state/actions';

import { Button } from '../Button';
import { showConfirmation } from '../overlays/prompts';
import { goBack } from '../screen/navigation';

interface KeepPhoneDataButtonProps {
  backup: FoundBackup;
}

export function KeepPhoneDataButton({ backup }: KeepPhoneDataButtonProps) {
  const [replaceBackup, isReplacing] = useAction(async (context) => {
    await keepPhoneData(context, backup);
    runBackupQueue(context).catch(console.warn);
    goBack();
  }, 'The backup wasn’t changed. Check your connection and try again.');

  async function confirmReplacement() {
    const isConfirmed = await showConfirmation({
      icon: 'upload-cloud',
      title: 'Replace the backup?',
      message: `What’s on this phone becomes your backup. This phone can still restore the old one for ${LOCAL_COPY_DAYS} days.`,
      confirmLabel: 'Replace the backup',
      isDestructive: true,
    });
    if (isConfirmed) await replaceBackup();
  }

  return (
    <Button
      variant="secondary"
      label="Keep this phone"
      isFlexible
      isBusy={isReplacing}
      onPress={confirmReplacement}
    />
  );
}
