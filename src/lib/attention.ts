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
