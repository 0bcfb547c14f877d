import { router } from 'expo-router';

import type { PersonFilter } from '@/db/people';
import type { Band } from '@/lib/band';
import type { Person } from '@/lib/person';
import { listBands } from '@/services/bands';
import { getPersonDetail, listPeople, listPersonCuts } from '@/services/people';

import { usePagedQuery, useServiceQuery } from './queries';
import { createResultChannel } from './route-results';

export const personResults = createResultChannel<Person>();
export const bandResults = createResultChannel<Band>();

export function openPersonPicker(onPicked: (person: Person) => void) {
  router.push({
    pathname: '/people/picker',
    params: { resultKey: personResults.registerReceiver(onPicked) },
  });
}

export function openNewBandForm(onCreated: (band: Band) => void) {
  router.push({ pathname: '/bands/form', params: { resultKey: bandResults.registerReceiver(onCreated) } });
}

/** Opens the band `id`, or a new band. */
export function openBandForm(id?: string) {
  router.push({ pathname: '/bands/form', params: { id } });
}

export function openPerson(id: string) {
  router.push({ pathname: '/people/[id]', params: { id } });
}

export function usePeople(filter: PersonFilter) {
  return usePagedQuery(['people', filter], (context, page) => listPeople(context, filter, page));
}

export function usePersonDetail(id: string) {
  return useServiceQuery(['person', id], (context) => getPersonDetail(context, id));
}

export function usePersonCuts(personId: string) {
  return usePagedQuery(['personCuts', personId], (context, page) => listPersonCuts(context, personId, page));
}

export function useBands() {
  return useServiceQuery(['bands'], listBands);
}
