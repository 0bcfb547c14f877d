import { StyleSheet } from 'react-native';

import { runBackupQueue } from '@/services/backup/backup-queue';
import type { RestoreStatus } from '@/services/backup/restore-backup';
import { useAction } from '@/state/actions';
import { useBackupActivity } from '@/state/backup';
import { spacing } from '@/theme';

import { Button } from '../Button';
import { Card } from '../Card';
import { ProgressBar } from '../ProgressBar';
import { SplitRow } from '../SplitRow';
import { Text } from '../Text';

interface PhotoDownloadCardProps {
  status: RestoreStatus;
}

export function PhotoDownloadCard({ status: { photoCount, queuedPhotoCount } }: PhotoDownloadCardProps) {
  const isPaused = useBackupActivity() === 'idle';
  const [resumeDownloads] = useAction(runBackupQueue, 'The download couldn’t start. Try again.');
  const doneCount = Math.max(photoCount - queuedPhotoCount, 0);
  const totalCount = doneCount + queuedPhotoCount;

  return (
    <Card style={styles.card}>
      <SplitRow end={<Text variant="captionStrong">{`${doneCount} of ${totalCount}`}</Text>}>
        <Text variant="bodyStrong">Receipt photos</Text>
      </SplitRow>
      <ProgressBar label="Receipt photos downloaded" fraction={doneCount / totalCount} />
      <Text variant="caption">
        {isPaused
          ? 'Paused. The rest download by themselves when there’s a connection.'
          : 'Downloading. You can keep using Showtally.'}
      </Text>
      {isPaused && <Button isCompact variant="secondary" label="Download now" onPress={resumeDownloads} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
