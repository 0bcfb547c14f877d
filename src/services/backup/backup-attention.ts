import type { Db } from '@/db/database';
import type { AttentionItem } from '@/lib/attention';

import type { ServiceContext } from '../context';

export async function loadBackupAttentionItems(context: ServiceContext, db: Db): Promise<AttentionItem[]> {
  return [];
}
