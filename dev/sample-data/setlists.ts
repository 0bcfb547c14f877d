import { upsertBookingSetlist } from '@/db/booking-setlists';
import { upsertSetlist } from '@/db/setlists';
import { splitIntoChunks } from '@/lib/collections';
import type { Song } from '@/lib/songs/song';

import type { SampleBooking } from './bookings';
import type { Generation } from './generation';
import { getCyclicItem, type Random } from './random';
import { generateSongs } from './songs';

interface SetlistPlan {
  id: string;
  name: string;
  songsBySection: Record<string, Song[]>;
  bookingId?: string;
}

const OCCASIONS = ['Brewery', 'Farmers market', 'House concert', 'Festival', 'Private party', 'Late show'];
const MARATHON_SONG_COUNT = 150;
const LIBRARY_SONGS_PER_SETLIST = 16;
const HOUR_MS = 3_600_000;

function planFeaturedSetlists(songs: Song[]): SetlistPlan[] {
  return [
    {
      id: 'setlist-friday',
      name: 'Friday night',
      songsBySection: {
        'Set 1': songs.slice(0, 5),
        'Set 2': songs.slice(5, 15),
        Encore: songs.slice(15, 17),
      },
      bookingId: 'booking-tonight',
    },
    {
      id: 'setlist-wedding',
      name: 'Garden wedding',
      songsBySection: { Ceremony: songs.slice(17, 20), 'Cocktail hour': songs.slice(20, 32) },
    },
  ];
}

function planMarathonSetlist(songs: Song[]): SetlistPlan {
  const sets = splitIntoChunks(songs.slice(0, MARATHON_SONG_COUNT), 30);
  return {
    id: 'setlist-marathon',
    name: 'All-day marathon',
    songsBySection: Object.fromEntries(sets.map((setSongs, index) => [`Set ${index + 1}`, setSongs])),
  };
}

function planRandomSetlist(random: Random, songs: Song[], index: number): SetlistPlan {
  const pickSongs = () => Array.from({ length: random.getInteger(7, 12) }, () => random.pickItem(songs));
  const edition = Math.floor(index / OCCASIONS.length);
  return {
    id: `setlist-${index}`,
    name: `${getCyclicItem(OCCASIONS, index)} ${edition > 0 ? edition + 1 : ''}`.trim(),
    songsBySection: { 'Set 1': pickSongs(), 'Set 2': pickSongs() },
  };
}

export async function generateSetlists(generation: Generation, bookings: SampleBooking[]) {
  const { context, db, random, today, adjustName } = generation;
  const songs = await generateSongs(generation);
  const pastBookings = bookings.filter((booking) => booking.date < today);
  const plans = [
    ...planFeaturedSetlists(songs),
    ...(songs.length >= MARATHON_SONG_COUNT ? [planMarathonSetlist(songs)] : []),
    ...Array.from({ length: songs.length / LIBRARY_SONGS_PER_SETLIST }, (_, index) => ({
      ...planRandomSetlist(random, songs, index),
      bookingId: random.pickItem(pastBookings).id,
    })),
  ];

  for (const [planIndex, { id, name, songsBySection, bookingId }] of plans.entries()) {
    const sections = Object.entries(songsBySection).map(([sectionName, sectionSongs], sectionIndex) => ({
      id: `${id}-section-${sectionIndex}`,
      name: adjustName(sectionName),
      isCollapsed: false,
      entries: sectionSongs.map((song, index) => ({ id: `${id}-entry-${sectionIndex}-${index}`, song })),
    }));
    const updatedAtMs = context.ports.device.getNowMs() - (planIndex + 1) * HOUR_MS;
    await upsertSetlist(db, { id, name: adjustName(name), updatedAtMs, sections });
    if (bookingId) await upsertBookingSetlist(db, bookingId, id);
  }
}
