import { hasRecords } from '@/lib/backup/snapshot';
import { useSnapshotPreview } from '@/state/backup';

import { LoadingState } from '../LoadingState';
import { Screen } from '../screen/Screen';
import { ScreenHeader } from '../screen/ScreenHeader';
import { ScrollBody } from '../screen/ScrollBody';
import { StateMessage } from '../StateMessage';
import { BackupUnreachable } from './BackupUnreachable';
import { CountComparison } from './CountComparison';
import { KeepPhoneDataButton } from './KeepPhoneDataButton';
import { RestoreButton } from './RestoreButton';
import { SnapshotHero } from './SnapshotHero';
import { type SnapshotChoiceProps, SnapshotMenuRow } from './SnapshotMenuRow';

interface SnapshotPreviewProps extends SnapshotChoiceProps {
  title: string;
  isConflict: boolean;
}

export function SnapshotPreview({ title, backup, description, isConflict, onChoose }: SnapshotPreviewProps) {
  const { data: preview, isFetching, isError, refetch } = useSnapshotPreview(backup, description);
  const previousSnapshot = backup.snapshots.find(({ revision }) => revision < description.revision);

  // Every choice ends in an upload, which must not replace a backup that this release cannot read.
  const canChoose = preview !== undefined && preview.status !== 'newer';
  const footer = canChoose && (isConflict || preview.status === 'ready') && (
    <>
      {isConflict && <KeepPhoneDataButton backup={backup} />}
      {preview.status === 'ready' && (
        <RestoreButton
          label={isConflict ? 'Use backup' : 'Restore this backup'}
          backup={backup}
          data={preview.data}
          replacesRecords={hasRecords(preview.phoneCounts)}
        />
      )}
    </>
  );

  return (
    <Screen header={<ScreenHeader title={title} />} footer={footer}>
      <ScrollBody>
        <SnapshotHero
          description={description}
          isLatest={description.revision === backup.latest.revision}
          isConflict={isConflict}
        />
        {isFetching && <LoadingState />}
        {isError && !isFetching && <BackupUnreachable onRetry={refetch} />}
        {preview?.status === 'ready' && (
          <CountComparison backupCounts={preview.counts} phoneCounts={preview.phoneCounts} />
        )}
        {preview?.status === 'damaged' && (
          <StateMessage
            icon="alert-triangle"
            color="expense"
            title="This backup is damaged"
            message="It can’t be restored. Nothing on this phone has changed."
            action={
              previousSnapshot && { label: 'Try the one before', onPress: () => onChoose(previousSnapshot) }
            }
          />
        )}
        {preview?.status === 'newer' && (
          <StateMessage
            icon="arrow-up-circle"
            color="date"
            title="Update Showtally first"
            message="This backup was made by a newer version. Nothing on this phone has changed."
          />
        )}
        {canChoose && <SnapshotMenuRow backup={backup} description={description} onChoose={onChoose} />}
      </ScrollBody>
    </Screen>
  );
}
