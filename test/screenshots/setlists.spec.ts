import type { Page } from '@playwright/test';

import { captureStates } from './capture';
import { tapControls, typeText } from '../browser/preview';

const EDITOR_PATH = '/setlists/setlist-friday';
const SONGS_PATH = '/setlists?view=songs';
const PASTED_LIST =
  'Set 1\n1. shenandoah\n2. Wildwood Flower - Traditional (C) 3:05\n\nEncore\n- The Parting Glass\n- Auld Lang Syne';
const TABLATURE =
  '[Intro]\ne|-----0-----0-----2--3--2-----0-----|\nB|---1---1-----1-----------3-----1---|\nG|-0-------0-------------------------|';

function getStagePath(entrySuffix: string): string {
  return `/setlists/stage?setlistId=setlist-friday&entryId=setlist-friday-entry-${entrySuffix}`;
}

async function previewPastedList(page: Page) {
  await typeText(page, 'Your list', PASTED_LIST);
  await tapControls(page, 'Preview');
}

captureStates([
  { name: 'setlists', path: '/setlists' },
  { name: 'setlists-locked', path: '/setlists', dataSetName: 'fresh' },
  {
    name: 'setlists-no-results',
    path: '/setlists',
    prepare: (page) => typeText(page, 'Find a setlist', 'zzz'),
  },
  { name: 'setlists-add-menu', path: '/setlists', dataSetName: 'extreme', taps: ['Add setlist or song'] },
  { name: 'setlist', path: EDITOR_PATH, taps: [/^Set 2, /, /^Encore, /] },
  {
    name: 'setlist-new',
    path: '/setlists/form?bookingId=booking-winery',
    taps: ['2 sets', 'Create setlist'],
  },
  { name: 'setlist-extreme', path: EDITOR_PATH, dataSetName: 'extreme' },
  { name: 'setlist-missing', path: '/setlists/deleted' },
  { name: 'setlist-suggestions', path: EDITOR_PATH, prepare: (page) => typeText(page, 'Add a song', 'Rivr') },
  { name: 'setlist-menu', path: EDITOR_PATH, taps: [/^More$/] },
  { name: 'setlist-entry-menu', path: EDITOR_PATH, taps: ['Shenandoah'] },
  { name: 'setlist-section-menu', path: EDITOR_PATH, taps: ['Options for Set 2'] },
  { name: 'setlist-undo', path: EDITOR_PATH, taps: ['Shenandoah', 'Remove from setlist'] },
  {
    name: 'setlist-selection',
    path: EDITOR_PATH,
    taps: [/^More$/, 'Select songs', 'Shenandoah', 'Porch Light'],
  },
  { name: 'setlist-form', path: '/setlists/form?bookingId=booking-winery', taps: ['Wedding'] },
  { name: 'setlist-section-form', path: '/setlists/section-form?setlistId=setlist-friday' },
  { name: 'setlist-picker', path: '/setlists/picker' },
  { name: 'setlist-song-picker', path: EDITOR_PATH, taps: ['Browse your songs', 'Ave Maria'] },
  { name: 'setlist-on-gig', path: '/bookings/booking-tonight', extraHeight: 400 },
  { name: 'setlist-settings', path: '/settings', taps: ['Stage mode'], extraHeight: 200 },
  { name: 'paste', path: '/setlists/paste' },
  { name: 'paste-empty', path: '/setlists/paste', taps: ['Preview'] },
  { name: 'paste-preview', path: '/setlists/paste', prepare: previewPastedList },
  { name: 'paste-preview-free', path: '/setlists/paste', dataSetName: 'fresh', prepare: previewPastedList },
  { name: 'songs', path: SONGS_PATH },
  { name: 'songs-empty', path: SONGS_PATH, dataSetName: 'fresh' },
  { name: 'songs-no-results', path: SONGS_PATH, prepare: (page) => typeText(page, 'Find a song', 'zzz') },
  { name: 'songs-selection', path: SONGS_PATH, taps: ['Genre', /^Blues$/, /^Select$/, 'Select all'] },
  { name: 'songs-filter-picker', path: '/songs/filter-picker?facet=artist' },
  { name: 'song', path: '/songs/song-0' },
  { name: 'song-extreme', path: '/songs/song-3', dataSetName: 'extreme' },
  { name: 'song-delete', path: '/songs/song-0', taps: ['Delete'] },
  { name: 'song-form', path: '/songs/form?id=song-0' },
  {
    name: 'song-form-invalid',
    path: '/songs/form',
    async prepare(page) {
      await typeText(page, 'Length', '3.45');
      await tapControls(page, 'Save song');
    },
  },
  {
    name: 'song-tablature',
    path: '/songs/song-4',
    taps: ['Add lyrics'],
    async prepare(page) {
      await typeText(page, 'Lyrics', TABLATURE);
      await tapControls(page, 'Save song');
    },
  },
  { name: 'stage-offer', path: EDITOR_PATH, taps: [/^Stage$/] },
  { name: 'stage', path: getStagePath('0-2') },
  { name: 'stage-chords', path: getStagePath('0-0') },
  { name: 'stage-chordpro', path: getStagePath('2-0'), taps: ['Change text size'] },
  { name: 'stage-title-card', path: getStagePath('0-3') },
  { name: 'stage-last-song', path: getStagePath('2-1') },
  { name: 'stage-list', path: getStagePath('0-2'), taps: ['Jump to a song'] },
  { name: 'stage-extreme', path: getStagePath('0-0'), dataSetName: 'extreme' },
  { name: 'stage-missing', path: '/setlists/stage?setlistId=deleted' },
]);
