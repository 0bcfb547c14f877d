import type { Db } from '@/db/database';
import type { AttentionItem } from '@/lib/attention';
import { describeConflict } from '@/lib/backup/backup-status';
import { DAY_MS } from '@/lib/calendar-date';

import type { ServiceContext } from '../context';
import { isBackupActive, loadBackupState } from './backup-state';

const MIN_REPORTED_FAILURE_DAYS = 3;

function buildProblemItem(title: string, detail: string): AttentionItem {
  return { kind: 'backupProblem', recordId: '', title, detail };
}

export async function loadBackupAttentionItems(context: ServiceContext, db: Db): Promise<AttentionItem[]> {
  if (!isBackupActive(context)) return [];
  // An unreadable secure store must not take Home's other rows with it.
  const state = await loadBackupState(context, db).catch(() => null);
  if (!state) return [buildProblemItem('Backup can’t start', 'Restart your phone, then check again')];

  const items: AttentionItem[] = [];
  const failureDayCount = state.failure
    ? Math.floor((context.ports.device.getNowMs() - state.failure.sinceMs) / DAY_MS)
    : 0;
  if (state.hasConflict) {
    const { title, message } = describeConflict(state);
    items.push(buildProblemItem(title, message));
  } else if (failureDayCount >= MIN_REPORTED_FAILURE_DAYS) {
    items.push(
      buildProblemItem(
        `Backup hasn’t finished in ${failureDayCount} days`,
        'Some changes are only on this phone',
      ),
    );
  }
  if (state.lastSuccessAtMs !== null && !state.isRecoveryCodeSaved) {
    const detail = 'You’ll need it if you lose this phone';
    items.push({ kind: 'recoveryCode', recordId: '', title: 'Save your recovery code', detail });
  }
  return items;
}
