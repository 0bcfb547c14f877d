import type { BackupStatusKind } from '@/lib/backup/backup-status';
import type { ColorName } from '@/theme';

import type { IconName } from '../Icon';

export const STATUS_STYLES: Record<BackupStatusKind, { icon: IconName; color: ColorName }> = {
  locked: { icon: 'lock', color: 'date' },
  off: { icon: 'cloud-off', color: 'textSecondary' },
  running: { icon: 'upload-cloud', color: 'song' },
  conflict: { icon: 'alert-triangle', color: 'date' },
  failing: { icon: 'cloud-off', color: 'date' },
  waiting: { icon: 'upload-cloud', color: 'song' },
  empty: { icon: 'cloud', color: 'person' },
  current: { icon: 'shield', color: 'income' },
};
