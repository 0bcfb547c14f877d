/** The fields whose filter options come from the library's own values. */
export const SONG_FACETS = ['artist', 'key', 'genre'] as const;
export type SongFacet = (typeof SONG_FACETS)[number];

export const SONG_FACET_LABELS: Record<SongFacet, string> = { artist: 'Artist', key: 'Key', genre: 'Genre' };

export interface FacetOption {
  /** The value that the filter compares. */
  id: string;
  label: string;
  songCount: number;
}

/** Both bounds are included. */
export const DURATION_RANGES = {
  short: { minSeconds: 0, maxSeconds: 179 },
  medium: { minSeconds: 180, maxSeconds: 239 },
  long: { minSeconds: 240, maxSeconds: 359 },
  extended: { minSeconds: 360, maxSeconds: Number.MAX_SAFE_INTEGER },
};

export type DurationFilter = keyof typeof DURATION_RANGES | 'any' | 'untimed';

export const DURATION_FILTER_LABELS: Record<DurationFilter, string> = {
  any: 'Any length',
  short: 'Under 3 min',
  medium: '3 to 4 min',
  long: '4 to 6 min',
  extended: '6 min or more',
  untimed: 'Untimed',
};

export interface SongFilter extends Record<SongFacet, FacetOption | null> {
  searchText: string;
  duration: DurationFilter;
}

export const DEFAULT_SONG_FILTER: SongFilter = {
  searchText: '',
  artist: null,
  key: null,
  genre: null,
  duration: 'any',
};

export function isFilterActive(filter: SongFilter): boolean {
  return (
    filter.searchText !== '' ||
    filter.duration !== 'any' ||
    SONG_FACETS.some((facet) => filter[facet] !== null)
  );
}
