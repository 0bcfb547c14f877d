/** A released id must stay: on Android, removing the chosen icon removes the app from the launcher. */
export const APP_ICON_LABELS = {
  encore: 'Encore',
  neon: 'Neon',
  marquee: 'Marquee',
  spotlight: 'Spotlight',
  vinyl: 'Vinyl',
  mixtape: 'Mixtape',
  amp: 'Amp',
  pick: 'Pick',
  levels: 'Levels',
  disco: 'Disco',
  synth: 'Synth',
  gaffer: 'Gaffer',
  ticket: 'Ticket',
  chalk: 'Chalk',
  groove: 'Groove',
  score: 'Score',
};

export type AppIconId = keyof typeof APP_ICON_LABELS;

export const APP_ICON_IDS = Object.keys(APP_ICON_LABELS) as AppIconId[];

export const DEFAULT_APP_ICON_ID = 'encore' satisfies AppIconId;

/** Returns the default icon for a `name` that is null or unknown. */
export function parseAppIconId(name: string | null): AppIconId {
  return APP_ICON_IDS.find((iconId) => iconId === name) ?? DEFAULT_APP_ICON_ID;
}
