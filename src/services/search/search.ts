import type { Db } from '@/db/database';
import {
  type CandidateQuery,
  selectCandidates,
  selectMatchingTexts,
  selectSetlistCandidatesBySongs,
} from '@/db/search';
import type { Page } from '@/lib/page';
import { compareByScore, rankCandidates, type RankedCandidate } from '@/lib/search/ranking';
import {
  getGroupSources,
  SEARCH_GROUP_IDS,
  type SearchGroup,
  type SearchGroupId,
  type SearchOverview,
  type SearchResult,
} from '@/lib/search/results';
import { hasSpelling, listTextTerms, parseSearchTerms, type SearchTerm } from '@/lib/search/terms';
import { canCorrectTerms, correctTerms, widenTerm } from '@/lib/search/typos';

import type { ServiceContext } from '../context';
import { loadResults } from './load-results';

const ALL_SOURCES = SEARCH_GROUP_IDS.flatMap(getGroupSources);
const CANDIDATE_PAGE: Page = { offset: 0, limit: 10 };
const RESULTS_PER_GROUP = 4;

function buildOverviewQuery({ ports }: ServiceContext, terms: SearchTerm[]): CandidateQuery {
  return { sources: ALL_SOURCES, terms, page: CANDIDATE_PAGE, nowMs: ports.device.getNowMs() };
}

async function loadRankedCandidates(db: Db, query: CandidateQuery): Promise<RankedCandidate[]> {
  return rankCandidates(await selectCandidates(db, query), query.terms);
}

/** The setlists that hold the best songs among `candidates`. */
async function loadSetlistsOfSongs(db: Db, candidates: RankedCandidate[], query: CandidateQuery) {
  const songIds = candidates
    .filter((candidate) => candidate.source === 'songs')
    .slice(0, RESULTS_PER_GROUP)
    .map((song) => song.id);
  return rankCandidates(await selectSetlistCandidatesBySongs(db, songIds, query), query.terms);
}

/** Returns `query` with its typos corrected, or null when no record is close to it. */
async function loadCorrectedQuery(db: Db, query: CandidateQuery): Promise<CandidateQuery | null> {
  if (!canCorrectTerms(query.terms)) return null;
  const textLists = await selectMatchingTexts(db, query.sources, query.terms.map(widenTerm));
  const terms = correctTerms(
    query.terms,
    textLists.flatMap(({ items }) => items),
  );
  if (!terms) return null;

  const textTerms = listTextTerms(terms);
  const sources = textLists
    .filter(({ items }) => items.some((text) => textTerms.every((term) => hasSpelling(text, term))))
    .map(({ source }) => source);
  return { ...query, terms, sources };
}

/** The group with the best match comes first. */
async function loadGroups(context: ServiceContext, db: Db, query: CandidateQuery): Promise<SearchGroup[]> {
  const directMatches = await loadRankedCandidates(db, query);
  const setlistMatches = await loadSetlistsOfSongs(db, directMatches, query);
  const candidates = [...directMatches, ...setlistMatches].sort(compareByScore);

  const groups: (SearchGroup & { score: number })[] = [];
  for (const id of SEARCH_GROUP_IDS) {
    const members = candidates.filter(({ source }) => getGroupSources(id).includes(source));
    if (!members[0]) continue;
    groups.push({
      id,
      score: members[0].score,
      results: await loadResults(context, db, members.slice(0, RESULTS_PER_GROUP)),
      hasMore: members.length > RESULTS_PER_GROUP,
    });
  }
  return groups.sort(compareByScore);
}

/** Returns the best results of each group. Typos are corrected only when nothing matches as typed. */
export async function searchRecords(context: ServiceContext, queryText: string): Promise<SearchOverview> {
  const terms = parseSearchTerms(queryText);
  if (terms.length === 0) return { terms, isCorrected: false, groups: [] };

  return context.database.runQuery(async (db) => {
    const query = buildOverviewQuery(context, terms);
    const groups = await loadGroups(context, db, query);
    const correctedQuery = groups.length === 0 && (await loadCorrectedQuery(db, query));
    if (!correctedQuery) return { terms, isCorrected: false, groups };
    return {
      terms: correctedQuery.terms,
      isCorrected: true,
      groups: await loadGroups(context, db, correctedQuery),
    };
  });
}

/** Returns one page of all the results of a group. `terms` come from `searchRecords`. */
export function listGroupResults(
  context: ServiceContext,
  groupId: SearchGroupId,
  terms: SearchTerm[],
  page: Page,
): Promise<SearchResult[]> {
  return context.database.runQuery(async (db) => {
    const overviewQuery = buildOverviewQuery(context, terms);
    const query = { ...overviewQuery, sources: getGroupSources(groupId), page };
    const candidates = await loadRankedCandidates(db, query);
    if (groupId === 'setlists') {
      const songs = await loadRankedCandidates(db, { ...overviewQuery, sources: ['songs'] });
      candidates.push(...(await loadSetlistsOfSongs(db, songs, query)));
    }
    return loadResults(context, db, candidates.sort(compareByScore));
  });
}
