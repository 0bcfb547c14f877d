import { and, between, or, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Page } from '@/lib/page';
import type { Candidate } from '@/lib/search/ranking';
import type { SearchSource } from '@/lib/search/results';
import { listTextTerms, type SearchTerm } from '@/lib/search/terms';

import { orderByDistanceFrom } from './booking-conditions';
import type { Db } from './database';
import { bookings } from './schema/bookings';
import { invoices } from './schema/invoices';
import { moneyEntries } from './schema/money';
import { bands, people } from './schema/people';
import { setlistEntries, setlists, setlistSections, songs } from './schema/setlists';
import { contacts, venues } from './schema/venues';

const RANKED_TEXT_LENGTH = 100;

const TABLES: Record<SearchSource, SQLiteTable & { id: SQLiteColumn; searchText: SQLiteColumn }> = {
  venues,
  contacts,
  people,
  bands,
  bookings,
  songs,
  setlists,
  invoices,
  entries: moneyEntries,
};

/** The length of the first line of `searchText`, which is the record's name. */
function measureName(searchText: SQLWrapper): SQL {
  return sql`instr(${searchText} || char(10), char(10)) - 1`;
}

const venueName = sql`substr(${venues.searchText}, 1, ${measureName(venues.searchText)})`;

/** A booking is also found by the name of its venue. */
function buildSourceText(source: SearchSource): SQLWrapper {
  if (source !== 'bookings') return TABLES[source].searchText;
  return sql`(select ${venueName} from ${venues} where ${venues.id} = ${bookings.venueId})
    || char(10) || ${bookings.searchText}`;
}

/** `instr` treats `%`, `_` and quotes as text. */
function matchSpellings(text: SQLWrapper, { spellings }: SearchTerm) {
  return or(...spellings.map((spelling) => sql`instr(${text}, ${spelling})`));
}

function matchVenueName({ spellings }: SearchTerm) {
  return or(
    ...spellings.map(
      (spelling) => sql`instr(${venues.searchText}, ${spelling}) between 1 and length(${venues.name})`,
    ),
  );
}

function matchAmount(amountCents: SQLWrapper, { amountRange }: SearchTerm) {
  return amountRange
    ? between(sql`abs(${amountCents})`, amountRange.minCents, amountRange.maxCents)
    : undefined;
}

function matchTerm(source: SearchSource, term: SearchTerm) {
  const textCondition = matchSpellings(TABLES[source].searchText, term);
  if (source === 'entries') return or(textCondition, matchAmount(moneyEntries.amountCents, term));
  if (source !== 'bookings') return textCondition;
  return or(
    textCondition,
    matchAmount(bookings.payCents, term),
    sql`${bookings.venueId} in (select ${venues.id} from ${venues} where ${matchVenueName(term)})`,
  );
}

/**
 * A subquery of the distinct entry texts that match `textTerms`. Entries repeat a few texts many times, so
 * it steps through the index from one text to the next, instead of reading every row.
 */
function buildEntryTextQuery(textTerms: SearchTerm[]): SQL {
  const firstText = sql`select min(${moneyEntries.searchText}) from ${moneyEntries}`;
  return sql`with recursive entry_texts (text) as (
      ${firstText} union all
      select (${firstText} where ${moneyEntries.searchText} > text) from entry_texts where text is not null
    )
    select text from entry_texts where ${and(...textTerms.map((term) => matchSpellings(sql`text`, term)))}`;
}

function matchTerms(source: SearchSource, terms: SearchTerm[]): SQL | undefined {
  // The longest word comes first, because it rules out the most rows.
  const sortedTerms = [...terms].sort((first, second) => second.word.length - first.word.length);
  const textTerms = listTextTerms(sortedTerms);
  if (source !== 'entries' || textTerms.length === 0)
    return and(...sortedTerms.map((term) => matchTerm(source, term)));
  return and(
    sql`${moneyEntries.searchText} in (${buildEntryTextQuery(textTerms)})`,
    ...terms.filter((term) => term.amountRange).map((term) => matchTerm(source, term)),
  );
}

/** Dated records sort by date. The others sort by how early the terms occur, then by the shortest name. */
function buildOrder(source: SearchSource, terms: SearchTerm[], nowMs: number): SQL {
  if (source === 'bookings') return orderByDistanceFrom(nowMs);
  // The plus sign keeps SQLite from walking the date index, which is slow when few rows match.
  if (source === 'entries') return sql`+${moneyEntries.date} desc`;
  if (source === 'invoices') return sql`+${invoices.issueDate} desc`;
  const { searchText } = TABLES[source];
  const positions = terms
    .flatMap((term) => term.spellings)
    .map((spelling) => sql`instr(${searchText}, ${spelling})`);
  return sql`${sql.join(positions, sql` + `)}, ${measureName(searchText)}`;
}

/** Runs one subquery per source in a single statement. Each subquery yields a JSON array. */
async function selectBySource<Item>(
  db: Db,
  sources: readonly SearchSource[],
  buildSubquery: (source: SearchSource) => SQL,
): Promise<{ source: SearchSource; items: Item[] }[]> {
  const subqueries = sources.map((source) => sql`(${buildSubquery(source)})`);
  const [row = []] = await db.values<string[]>(sql`select ${sql.join(subqueries, sql`, `)}`);
  return sources.map((source, index) => ({ source, items: JSON.parse(row[index] ?? '[]') }));
}

export interface CandidateQuery {
  sources: readonly SearchSource[];
  terms: SearchTerm[];
  /** Applies to each source separately. */
  page: Page;
  nowMs: number;
}

export async function selectCandidates(db: Db, query: CandidateQuery): Promise<Candidate[]> {
  const { sources, terms, page, nowMs } = query;
  const lists = await selectBySource<[id: string, text: string]>(db, sources, (source) => {
    const table = TABLES[source];
    const rankedText = sql`substr(${buildSourceText(source)}, 1, ${RANKED_TEXT_LENGTH})`;
    // CROSS JOIN keeps the order of the page.
    return sql`select json_group_array(json_array(${table.id}, ${rankedText}))
      from (select rowid as row_id from ${table} where ${matchTerms(source, terms)}
        order by ${buildOrder(source, terms, nowMs)} limit ${page.limit} offset ${page.offset})
      cross join ${table} on ${table}.rowid = row_id`;
  });
  return lists.flatMap(({ source, items }) => items.map(([id, text]) => ({ source, id, text })));
}

/** Entries and bookings repeat their texts, so they yield each only once. */
function buildTextQuery(source: SearchSource, terms: SearchTerm[]): SQL {
  if (source === 'entries') return buildEntryTextQuery(listTextTerms(terms));
  const query = sql`select ${buildSourceText(source)} as text from ${TABLES[source]} where ${matchTerms(source, terms)}`;
  return source === 'bookings' ? sql`${query} group by ${bookings.searchText}, +${bookings.venueId}` : query;
}

/** Returns, per source, the search texts that match `terms`, of which at least one must not be an amount. */
export function selectMatchingTexts(db: Db, sources: readonly SearchSource[], terms: SearchTerm[]) {
  return selectBySource<string>(
    db,
    sources,
    (source) => sql`select json_group_array(text) from (${buildTextQuery(source, terms)})`,
  );
}

/**
 * Returns the setlists that hold one of `songIds`, each with the text of the first such song. Setlists
 * whose own name matches are left to `selectCandidates`.
 */
export async function selectSetlistCandidatesBySongs(
  db: Db,
  songIds: string[],
  { terms, page }: Pick<CandidateQuery, 'terms' | 'page'>,
): Promise<Candidate[]> {
  if (songIds.length === 0) return [];
  // With min(), SQLite takes the other columns from the row that has the minimum.
  const rows = await db.values<[string, string, string, number]>(sql`
    select ${setlists.id}, ${songs.searchText}, ${songs.title}, min(song_ids.key) as song_index
    from json_each(${JSON.stringify(songIds)}) as song_ids
    cross join ${songs} on ${songs.id} = song_ids.value
    cross join ${setlistEntries} on ${setlistEntries.songId} = ${songs.id}
    cross join ${setlistSections} on ${setlistSections.id} = ${setlistEntries.sectionId}
    cross join ${setlists} on ${setlists.id} = ${setlistSections.setlistId}
    where not (${matchTerms('setlists', terms)})
    group by ${setlists.id}
    order by song_index, ${setlists.updatedAtMs} desc limit ${page.limit} offset ${page.offset}`);
  return rows.map(([id, text, songTitle]) => ({ source: 'setlists', id, text, songTitle }));
}
