import { BackupReview } from '@/components/backup/BackupReview';
import { BackupUnreachable } from '@/components/backup/BackupUnreachable';
import { LoadingState } from '@/components/LoadingState';
import { goBack } from '@/components/screen/navigation';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { StateMessage } from '@/components/StateMessage';
import { runBackupNow } from '@/services/backup/manage-backup';
import { useAction } from '@/state/actions';
import { useOwnBackup } from '@/state/backup';

const TITLE = 'Which to keep?';

export default function BackupConflictScreen() {
  const { data: backup, isFetching, isError, refetch } = useOwnBackup();
  const [startBackup] = useAction(async (context) => {
    goBack();
    await runBackupNow(context);
  });
  if (backup) return <BackupReview title={TITLE} backup={backup} isConflict />;

  return (
    <Screen header={<ScreenHeader title={TITLE} />}>
      <ScrollBody>
        {isFetching && <LoadingState />}
        {isError && !isFetching && <BackupUnreachable onRetry={refetch} />}
        {backup === null && (
          <StateMessage
            icon="cloud"
            color="person"
            title="That backup no longer exists"
            message="It was deleted, so this phone can start a new one."
            action={{ label: 'Back up this phone', onPress: startBackup }}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
