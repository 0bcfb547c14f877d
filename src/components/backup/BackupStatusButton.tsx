import { router } from 'expo-router';

import type { BackupStatusKind } from '@/lib/backup/backup-status';
import { runBackupNow } from '@/services/backup/manage-backup';
import { openUpgrade, useAction } from '@/state/actions';
import { useSettingState } from '@/state/settings';

import { Button } from '../Button';

interface BackupStatusButtonProps {
  kind: BackupStatusKind;
}

export function BackupStatusButton({ kind }: BackupStatusButtonProps) {
  const [, setIsBackupOn] = useSettingState('isDataBackupOn');
  const [startBackup, isStarted] = useAction(runBackupNow, 'The backup couldn’t start. Try again.');

  switch (kind) {
    case 'locked':
      return <Button variant="onHero" label="Unlock with Premium" onPress={() => openUpgrade('backup')} />;
    case 'off':
      return <Button variant="onHero" label="Turn on backup" onPress={() => setIsBackupOn(true)} />;
    case 'conflict':
      return (
        <Button variant="onHero" label="Compare and choose" onPress={() => router.push('/backup/conflict')} />
      );
    default:
      return (
        <Button
          variant="onHero"
          icon="upload-cloud"
          label="Back up now"
          isBusy={isStarted || kind === 'running'}
          onPress={startBackup}
        />
      );
  }
}
