import type { Db } from '@/db/database';
import type { CalendarDate } from '@/lib/calendar-date';
import type { ServiceContext } from '@/services/context';

import type { Random } from './random';

const SAMPLE_SIZE = {
  venueCount: 24,
  personCount: 7,
  bookingCount: 150,
  entryCount: 330,
  songCount: 40,
  yearCount: 1.3,
};

/** `typical` is a busy performer's five years. `extreme` is `sample` with the longest names and amounts. */
export const DATA_SET_SIZES = {
  sample: SAMPLE_SIZE,
  extreme: SAMPLE_SIZE,
  typical: {
    venueCount: 100,
    personCount: 20,
    bookingCount: 600,
    entryCount: 3_000,
    songCount: 500,
    yearCount: 5,
  },
  large: {
    venueCount: 1_000,
    personCount: 200,
    bookingCount: 6_000,
    entryCount: 30_000,
    songCount: 5_000,
    yearCount: 10,
  },
};

export type DataSetName = keyof typeof DATA_SET_SIZES;

/** What each step of the generator receives. Steps give records readable ids, such as "venue-0". */
export interface Generation {
  context: ServiceContext;
  db: Db;
  random: Random;
  size: typeof SAMPLE_SIZE;
  today: CalendarDate;
  /** Lengthens `name` to 60 characters in the `extreme` set. */
  adjustName: (name: string) => string;
  /** Raises the amount to $1,234,567.89 in the `extreme` set. */
  adjustAmountCents: (amountCents: number) => number;
}
