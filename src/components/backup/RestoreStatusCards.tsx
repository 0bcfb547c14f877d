import { formatCount } from '@/lib/text';
import { useRestoreStatus } from '@/state/backup';

import { Notice } from '../Notice';
import { PhotoDownloadCard } from './PhotoDownloadCard';
import { UndoRestoreRow } from './UndoRestoreRow';

interface RestoreStatusCardsProps {
  onUndone?: () => void;
}

/** The photo downloads and the undo of a recent restore. */
export function RestoreStatusCards({ onUndone }: RestoreStatusCardsProps) {
  const status = useRestoreStatus().data;
  if (!status) return null;

  const hasQueuedPhotos = status.queuedPhotoCount > 0;
  return (
    <>
      {hasQueuedPhotos && <PhotoDownloadCard status={status} />}
      {!hasQueuedPhotos && status.missingPhotoCount > 0 && (
        <Notice
          icon="image"
          title={`${formatCount(status.missingPhotoCount, 'receipt photo wasn’t', 'receipt photos weren’t')} in the backup`}
          message="Every expense and amount is still here."
        />
      )}
      {status.undoDeadlineMs !== null && (
        <UndoRestoreRow deadlineMs={status.undoDeadlineMs} onUndone={onUndone} />
      )}
    </>
  );
}
