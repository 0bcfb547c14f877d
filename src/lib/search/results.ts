import type { CalendarDate } from '../calendar-date';
import type { MoneyEntryKind } from '../money-entry';
import type { SearchTerm } from './terms';

/** The tables behind each group. Groups that match equally well appear in this order. */
export const SEARCH_GROUPS = {
  venues: { label: 'Venues and contacts', sources: ['venues', 'contacts'] },
  people: { label: 'People and bands', sources: ['people', 'bands'] },
  bookings: { label: 'Gigs', sources: ['bookings'] },
  songs: { label: 'Songs', sources: ['songs'] },
  setlists: { label: 'Setlists', sources: ['setlists'] },
  money: { label: 'Money', sources: ['invoices', 'entries'] },
} as const;

export type SearchGroupId = keyof typeof SEARCH_GROUPS;
export type SearchSource = (typeof SEARCH_GROUPS)[SearchGroupId]['sources'][number];

export const SEARCH_GROUP_IDS = Object.keys(SEARCH_GROUPS) as SearchGroupId[];

export function getGroupSources(groupId: SearchGroupId): readonly SearchSource[] {
  return SEARCH_GROUPS[groupId].sources;
}

export type SearchResultType =
  | 'venue'
  | 'contact'
  | 'person'
  | 'band'
  | 'booking'
  | 'song'
  | 'setlist'
  | 'invoice'
  | 'commission'
  | MoneyEntryKind;

export interface SearchResult {
  id: string;
  type: SearchResultType;
  /** The record that opens in its place: a contact's venue, or a commission's booking. */
  parentId?: string;
  title: string;
  date?: CalendarDate;
  detail: string;
  /** Searched text that the row displays only when the match is in it. */
  hiddenTexts?: string[];
  /** Negative for money out. */
  amountCents?: number;
  distanceMiles?: number;
}

export interface SearchGroup {
  id: SearchGroupId;
  results: SearchResult[];
  hasMore: boolean;
}

export interface SearchOverview {
  terms: SearchTerm[];
  /** True when nothing matched as typed, so that `terms` hold corrected spellings. */
  isCorrected: boolean;
  groups: SearchGroup[];
}
