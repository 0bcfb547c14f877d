/** In the order in which Home lists them. */
export const ATTENTION_KINDS = [
  'wrapUp',
  'backupProblem',
  'followUp',
  'overdueInvoice',
  'overdueBalance',
  'unsentInvoice',
  'recoveryCode',
] as const;
export type AttentionKind = (typeof ATTENTION_KINDS)[number];

/** One row of Home's "Needs attention". */
export interface AttentionItem {
  kind: AttentionKind;
  /** The booking, venue or invoice that the row opens. Empty for the backup kinds. */
  recordId: string;
  title: string;
  /** Holds no amount, because privacy mode masks `amountCents` alone. */
  detail: string;
  amountCents?: number;
}

const HOME_ITEM_COUNT = 3;
const BACKUP_KINDS: AttentionKind[] = ['backupProblem', 'recoveryCode'];

/** Prefers the backup items, then the first item of each kind, so that one backlog hides no other. */
export function selectHomeItems<Item extends Pick<AttentionItem, 'kind'>>(items: Item[]): Item[] {
  const backupItems = items.filter((item) => BACKUP_KINDS.includes(item.kind));
  const firstItems = items.filter((item, index) => item.kind !== items[index - 1]?.kind);
  const selectedItems = [...new Set([...backupItems, ...firstItems, ...items])].slice(0, HOME_ITEM_COUNT);
  return items.filter((item) => selectedItems.includes(item));
}
