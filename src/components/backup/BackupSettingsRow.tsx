import { router } from 'expo-router';

import { summarizeBackupStatus } from '@/lib/backup/backup-status';
import { joinParts } from '@/lib/text';
import { useBackupActivity, useBackupStatus } from '@/state/backup';

import { ListRow } from '../ListRow';
import { STATUS_STYLES } from './status-styles';
import { useInstantFormatter } from './use-instant-formatter';

export function BackupSettingsRow() {
  const status = useBackupStatus().data;
  const isUploading = useBackupActivity() === 'uploading';
  const formatInstant = useInstantFormatter();
  const summary = status && summarizeBackupStatus(status, isUploading);
  const { icon, color } = STATUS_STYLES[summary?.kind ?? 'empty'];
  const lastSuccessText = status?.lastSuccessAtMs ? `Last: ${formatInstant(status.lastSuccessAtMs)}` : null;

  return (
    <ListRow
      icon={icon}
      iconColor={color}
      title="Backup and restore"
      subtitle={
        summary?.kind === 'locked'
          ? 'Automatic with Premium'
          : joinParts([summary?.title, lastSuccessText], '\n')
      }
      onPress={() => router.push('/backup')}
    />
  );
}
