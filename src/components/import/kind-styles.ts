import type { Href } from 'expo-router';

import type { ImportKind } from '@/lib/import/kinds';
import type { ColorName } from '@/theme';

import type { IconName } from '../Icon';

interface KindStyle {
  label: string;
  description: string;
  icon: IconName;
  color: ColorName;
  /** Where the imported records are listed. */
  href: Href;
}

export const KIND_STYLES: Record<ImportKind, KindStyle> = {
  gigs: {
    label: 'Gigs',
    description: 'Date and venue, plus times, pay and tips',
    icon: 'calendar',
    color: 'date',
    href: '/calendar',
  },
  venues: {
    label: 'Venues',
    description: 'Name, plus address, contacts and notes',
    icon: 'map-pin',
    color: 'booked',
    href: '/venues',
  },
  money: {
    label: 'Money',
    description: 'Income, expenses, tips or miles, by date',
    icon: 'dollar-sign',
    color: 'income',
    href: '/money',
  },
  songs: {
    label: 'Songs',
    description: 'Title, plus artist, key and length',
    icon: 'music',
    color: 'song',
    href: '/setlists?view=songs',
  },
};
