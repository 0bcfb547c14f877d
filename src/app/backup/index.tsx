import { BackupOptions } from '@/components/backup/BackupOptions';
import { BackupStatusCard } from '@/components/backup/BackupStatusCard';
import { DeleteBackupButton } from '@/components/backup/DeleteBackupButton';
import { RestoreStatusCards } from '@/components/backup/RestoreStatusCards';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { mayHaveServerData } from '@/lib/backup/backup-state';
import { useBackupStatus } from '@/state/backup';

export default function BackupScreen() {
  const statusQuery = useBackupStatus();
  return (
    <Screen header={<ScreenHeader title="Backup" />}>
      <ScrollBody>
        <QueryContent query={statusQuery}>
          {(status) => (
            <>
              <BackupStatusCard status={status} />
              <RestoreStatusCards />
              <BackupOptions status={status} />
              {mayHaveServerData(status) && <DeleteBackupButton />}
            </>
          )}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}
