export const QUICK_ACTION_IDS = [
  'bookGig',
  'scanReceipt',
  'addTips',
  'logMiles',
  'addExpense',
  'addIncome',
  'addVenue',
  'logOutreach',
  'newSetlist',
  'addSong',
  'newInvoice',
  'search',
  'togglePrivacy',
] as const;

export type QuickActionId = (typeof QUICK_ACTION_IDS)[number];

export const DEFAULT_QUICK_ACTION_IDS: QuickActionId[] = ['bookGig', 'scanReceipt', 'addTips', 'logMiles'];
export const MAX_QUICK_ACTION_COUNT = 8;
