import { z } from 'zod';

import {
  createNameField,
  createParsedField,
  createTextField,
  notesField,
  optionalNameField,
} from '../fields';
import { normalizeText } from '../text';
import { describeDurationError, formatDuration, parseDurationSeconds } from './duration';

/** A song without its long text fields. Text that the user left out is the empty string. */
export interface SongSummary {
  id: string;
  title: string;
  artist: string;
  key: string;
  genre: string;
  tuning: string;
  durationSeconds: number | null;
  tempoBpm: number | null;
}

export interface Song extends SongSummary {
  notes: string;
  lyrics: string;
}

export interface SongChoice extends SongSummary {
  /** Whether the setlist that songs are being chosen for already has this one. */
  isInSetlist: boolean;
}

export const TUNING_PRESETS = ['Standard', 'Drop D', 'Half step down', 'DADGAD', 'Open G', 'Open D'];

const MAX_KEY_LENGTH = 12;
const MAX_LYRICS_LENGTH = 50_000;
const MIN_TEMPO_BPM = 20;
const MAX_TEMPO_BPM = 400;

const MUSICAL_KEY = /^([a-g])\s*(?:(#|♯|sharp)|(b|♭|flat))?\s*(?:(m|min|minor)|maj|major)?$/i;

/** "f sharp minor" gives "F#m", so that one key has one filter option. Other text, such as "8A", is kept. */
function normalizeMusicalKey(text: string): string {
  const [, note, sharp, flat, minor] = MUSICAL_KEY.exec(text) ?? [];
  if (!note) return text;
  const isMinor = minor !== undefined && minor !== 'M';
  return `${note.toUpperCase()}${sharp ? '#' : ''}${flat ? 'b' : ''}${isMinor ? 'm' : ''}`;
}

export const keyField = optionalNameField
  .transform(normalizeMusicalKey)
  .pipe(createTextField(MAX_KEY_LENGTH));

function parseTempoBpm(text: string): number | null {
  const tempoBpm = Math.round(Number(text.replace(',', '.')));
  return tempoBpm >= MIN_TEMPO_BPM && tempoBpm <= MAX_TEMPO_BPM ? tempoBpm : null;
}

const trimmedLyricsField = createTextField(MAX_LYRICS_LENGTH);

/** Keeps the indentation of the first line, which positions its chords. */
const lyricsField = z.string().transform((text, context) => {
  const issue = trimmedLyricsField.safeParse(text).error?.issues[0];
  if (issue) context.addIssue({ code: 'custom', message: issue.message });
  return text
    .replace(/\r\n?/g, '\n')
    .replace(/^\s*\n/, '')
    .trimEnd();
});

export const songFormSchema = z.object({
  title: createNameField('Give it a title.'),
  artist: optionalNameField,
  key: keyField,
  genre: optionalNameField,
  tuning: optionalNameField,
  durationSeconds: createParsedField(parseDurationSeconds, describeDurationError),
  tempoBpm: createParsedField(
    parseTempoBpm,
    () => `Enter a tempo from ${MIN_TEMPO_BPM} to ${MAX_TEMPO_BPM}.`,
  ),
  notes: notesField,
  lyrics: lyricsField,
});

export type SongFormValues = z.input<typeof songFormSchema>;
export type SongInput = z.output<typeof songFormSchema>;

export function getSongFormValues(song: Partial<Song>): SongFormValues {
  return {
    title: song.title ?? '',
    artist: song.artist ?? '',
    key: song.key ?? '',
    genre: song.genre ?? '',
    tuning: song.tuning ?? '',
    durationSeconds: song.durationSeconds ? formatDuration(song.durationSeconds) : '',
    tempoBpm: String(song.tempoBpm ?? ''),
    notes: song.notes ?? '',
    lyrics: song.lyrics ?? '',
  };
}

export function buildSong(id: string, fields: Pick<SongInput, 'title'> & Partial<SongInput>): Song {
  return {
    artist: '',
    key: '',
    genre: '',
    tuning: '',
    durationSeconds: null,
    tempoBpm: null,
    notes: '',
    lyrics: '',
    ...fields,
    id,
  };
}

export function formatTempo({ tempoBpm }: SongSummary): string {
  return tempoBpm === null ? '' : `${tempoBpm} BPM`;
}

/** Equal for two songs whose titles and artists differ only in case, accents or apostrophes. */
export function getSongMatchKey(song: Pick<Song, 'title' | 'artist'>): string {
  return `${normalizeText(song.title)}\n${normalizeText(song.artist)}`;
}
