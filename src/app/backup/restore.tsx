import { useState } from 'react';

import { BackupReview } from '@/components/backup/BackupReview';
import { RecoveryCodeForm } from '@/components/backup/RecoveryCodeForm';
import type { FoundBackup } from '@/services/backup/find-backup';

/** Both steps share one route, so that the recovery code never enters a URL. */
export default function RestoreScreen() {
  const [backup, setBackup] = useState<FoundBackup | null>(null);
  return backup ? (
    <BackupReview title="Restore a backup" backup={backup} />
  ) : (
    <RecoveryCodeForm onFound={setBackup} />
  );
}
