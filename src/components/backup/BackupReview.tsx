import { useState } from 'react';

import type { FoundBackup } from '@/services/backup/find-backup';

import { SnapshotPreview } from './SnapshotPreview';

interface BackupReviewProps {
  title: string;
  backup: FoundBackup;
  /** Also offers to replace the backup with this phone's data. */
  isConflict?: boolean;
}

/** The screen on which the user chooses one of a backup's snapshots and restores it. */
export function BackupReview({ title, backup, isConflict = false }: BackupReviewProps) {
  const [description, setDescription] = useState(backup.latest);
  return (
    <SnapshotPreview
      // A preview loads once per mount.
      key={description.revision}
      title={title}
      backup={backup}
      description={description}
      isConflict={isConflict}
      onChoose={setDescription}
    />
  );
}
