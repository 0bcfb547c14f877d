import { normalizeText } from '@/lib/text';

import type { ServiceContext } from '../context';

const STORAGE_KEY = 'recentSearches';
const MAX_RECENT_COUNT = 6;

/** Newest first. */
export async function listRecentSearches({ ports }: ServiceContext): Promise<string[]> {
  return JSON.parse((await ports.preferences.getItem(STORAGE_KEY)) ?? '[]');
}

export async function saveRecentSearch(context: ServiceContext, query: string) {
  const otherQueries = (await listRecentSearches(context)).filter(
    (other) => normalizeText(other) !== normalizeText(query),
  );
  const queries = [query.trim(), ...otherQueries].slice(0, MAX_RECENT_COUNT);
  await context.ports.preferences.setItem(STORAGE_KEY, JSON.stringify(queries));
}

export function deleteRecentSearches({ ports }: ServiceContext) {
  return ports.preferences.removeItem(STORAGE_KEY);
}
