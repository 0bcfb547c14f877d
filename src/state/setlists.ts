import { router } from 'expo-router';

import type { PasteInput } from '@/lib/setlists/paste/paste-form';
import {
  getBookingSetlist,
  listSetlistBookings,
  suggestSetlistName,
} from '@/services/setlists/booking-setlists';
import { type SetlistChange, undoSetlistChange } from '@/services/setlists/edit-setlist';
import { previewPastedList } from '@/services/setlists/paste-import';
import { getSetlist, listSetlists } from '@/services/setlists/setlists';
import { getStageEntries } from '@/services/stage/stage';

import { usePagedQuery, useServiceQuery } from './queries';
import { createResultChannel } from './route-results';
import { showToast } from './toast';

/** Carries a setlist's id. */
export const setlistResults = createResultChannel<string>();

export function openSetlistPicker(onPicked: (setlistId: string) => void) {
  router.push({
    pathname: '/setlists/picker',
    params: { resultKey: setlistResults.registerReceiver(onPicked) },
  });
}

export function openSetlist(id: string) {
  router.push({ pathname: '/setlists/[id]', params: { id } });
}

export function openSongPicker(setlistId: string, sectionId?: string) {
  router.push({ pathname: '/setlists/song-picker', params: { setlistId, sectionId } });
}

export function showUndoToast(message: string, change: SetlistChange) {
  showToast({ message, undoChange: (context) => undoSetlistChange(context, change) });
}

export function useSetlists(searchText: string) {
  return usePagedQuery(['setlists', searchText], (context, page) => listSetlists(context, searchText, page));
}

export function useSetlist(id: string) {
  return useServiceQuery(['setlist', id], (context) => getSetlist(context, id));
}

export function useBookingSetlist(bookingId: string) {
  return useServiceQuery(['bookingSetlist', bookingId], (context) => getBookingSetlist(context, bookingId));
}

export function useSetlistBookings(setlistId: string) {
  return useServiceQuery(['setlistBookings', setlistId], (context) =>
    listSetlistBookings(context, setlistId),
  );
}

export function useSuggestedSetlistName(bookingId: string | undefined) {
  return useServiceQuery(['suggestedSetlistName', bookingId], (context) =>
    suggestSetlistName(context, bookingId),
  );
}

export function usePastePreview(input: Pick<PasteInput, 'list' | 'isArtistFirst'>) {
  return useServiceQuery(['pastePreview', input], (context) => previewPastedList(context, input), {
    keepsPreviousData: true,
  });
}

export function useStageEntries(setlistId: string) {
  return useServiceQuery(['stageEntries', setlistId], (context) => getStageEntries(context, setlistId));
}
