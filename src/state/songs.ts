import { router } from 'expo-router';

import type { FacetOption, SongFacet, SongFilter } from '@/lib/songs/song-filter';
import {
  getSong,
  getSongCount,
  listFacetOptions,
  listSongs,
  listSongSetlists,
  suggestSongs,
} from '@/services/songs/songs';

import { usePagedQuery, useServiceQuery } from './queries';
import { createResultChannel } from './route-results';

export const facetResults = createResultChannel<FacetOption>();

export function openFacetPicker(facet: SongFacet, onPicked: (option: FacetOption) => void) {
  router.push({
    pathname: '/songs/filter-picker',
    params: { facet, resultKey: facetResults.registerReceiver(onPicked) },
  });
}

export function openSong(id: string) {
  router.push({ pathname: '/songs/[id]', params: { id } });
}

export function openSongForm(id?: string) {
  router.push({ pathname: '/songs/form', params: { id } });
}

export function useSongs(filter: SongFilter, setlistId?: string) {
  return usePagedQuery(['songs', filter, setlistId], (context, page) =>
    listSongs(context, filter, page, setlistId),
  );
}

export function useSongCount(filter: SongFilter, setlistId?: string) {
  return useServiceQuery(
    ['songCount', filter, setlistId],
    (context) => getSongCount(context, filter, setlistId),
    {
      keepsPreviousData: true,
    },
  );
}

export function useFacetOptions(facet: SongFacet, searchText: string) {
  return usePagedQuery(['facetOptions', facet, searchText], (context, page) =>
    listFacetOptions(context, facet, searchText, page),
  );
}

export function useSong(id: string) {
  return useServiceQuery(['song', id], (context) => getSong(context, id));
}

export function useSongSetlists(songId: string) {
  return usePagedQuery(['songSetlists', songId], (context, page) => listSongSetlists(context, songId, page));
}

export function useSongSuggestions(setlistId: string, query: string) {
  return useServiceQuery(
    ['songSuggestions', setlistId, query],
    (context) => suggestSongs(context, setlistId, query),
    { keepsPreviousData: true },
  );
}
