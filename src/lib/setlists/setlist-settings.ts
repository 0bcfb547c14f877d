import { z } from 'zod';

/** How suggestions and the library picker treat a song that the setlist already has. */
const USED_SONG_MODES = ['marked', 'last', 'hidden'] as const;
export type UsedSongMode = (typeof USED_SONG_MODES)[number];

export const USED_SONG_MODE_LABELS: Record<UsedSongMode, string> = {
  marked: 'Mark them',
  last: 'Send them to the bottom',
  hidden: 'Hide them',
};

export const MAX_AUTOSCROLL_SPEED = 10;
export const MAX_STAGE_TEXT_SIZE = 8;

export const setlistSettingsShape = {
  isStageModeOn: z.boolean().default(false),
  /** Whether each song starts scrolling without a tap. */
  isAutoscrollOn: z.boolean().default(false),
  autoscrollSpeed: z.int().min(1).max(MAX_AUTOSCROLL_SPEED).default(4),
  stageTextSize: z.int().min(1).max(MAX_STAGE_TEXT_SIZE).default(4),
  usedSongMode: z.enum(USED_SONG_MODES).default('marked'),
};
