import { router } from 'expo-router';

import { assertFeature } from '@/services/access';
import type { ServiceContext } from '@/services/context';

import type { MenuAction } from '../overlays/prompts';

export async function openNewSetlistForm(context: ServiceContext, bookingId?: string) {
  assertFeature(context, 'setlists');
  router.push({ pathname: '/setlists/form', params: { bookingId } });
}

/** With `bookingId`, the new setlist is attached to that booking. */
export function listNewSetlistActions(context: ServiceContext, bookingId?: string): MenuAction[] {
  return [
    {
      label: 'New setlist',
      description: 'Build it from your songs',
      icon: 'plus',
      color: 'song',
      onSelect: () => openNewSetlistForm(context, bookingId),
    },
    {
      label: 'Paste a list',
      description: 'From your notes or a message',
      icon: 'clipboard',
      color: 'date',
      onSelect: () => router.push({ pathname: '/setlists/paste', params: { bookingId } }),
    },
  ];
}
