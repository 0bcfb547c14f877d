import { router } from 'expo-router';

import { LOCAL_COPY_DAYS } from '@/lib/backup/backup-state';
import { runBackupQueue } from '@/services/backup/backup-queue';
import type { FoundBackup } from '@/services/backup/find-backup';
import { restoreBackup } from '@/services/backup/restore-backup';
import type { UserData } from '@/services/backup/user-data';
import { useAction } from '@/state/actions';

import { Button } from '../Button';
import { playSuccessHaptic } from '../haptics';
import { showConfirmation } from '../overlays/prompts';

interface RestoreButtonProps {
  label: string;
  backup: FoundBackup;
  data: UserData;
  /** Asks first when the phone has records. */
  replacesRecords: boolean;
}

export function RestoreButton({ label, backup, data, replacesRecords }: RestoreButtonProps) {
  const [runRestore, isRestoring] = useAction(async (context) => {
    await restoreBackup(context, backup, data);
    runBackupQueue(context).catch(console.warn);
    playSuccessHaptic();
    router.replace('/backup/restored');
  }, 'The backup couldn’t be restored, so nothing was changed. Check your phone’s free storage.');

  async function handlePress() {
    if (!replacesRecords || (await confirmReplacement())) await runRestore();
  }

  return <Button label={label} isFlexible isBusy={isRestoring} onPress={handlePress} />;
}

function confirmReplacement(): Promise<boolean> {
  return showConfirmation({
    icon: 'download-cloud',
    title: 'Replace what’s on this phone?',
    message: `This phone takes on the backup’s records, settings and recovery code. You can undo that for ${LOCAL_COPY_DAYS} days.`,
    confirmLabel: 'Replace with backup',
  });
}
