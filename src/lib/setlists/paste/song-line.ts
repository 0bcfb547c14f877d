import { parseDurationSeconds } from '../../songs/duration';

export interface ParsedSong {
  title: string;
  artist: string | null;
  durationSeconds: number | null;
  /** Present only when the line names a musical key. */
  key?: string;
}

/** Each captures the duration. Outside brackets, "Minutes" is a word of a title. */
const TRAILING_DURATIONS = [
  /[([（] ?~?([\d:：]+[:：]\d\d|\d+ ?min(?:ute)?s?|\d+m ?\d\ds?)\.? ?[)\]）]$/i,
  /[\s\p{Pd},|]~?(\d[\d:]*:\d\d|\d+ ?mins?|\d+m ?\d\ds)$/iu,
  // A remark after the duration is dropped: "3:45 (slow intro)".
  /\s(\d\d?:\d\d) \([^()]*\)[ ?!]*$/,
];

/** "(key of 8A)", "(in G)", "(F#m)", "[Bb]" and "- Am". */
const TRAILING_KEYS = [
  /\s[([]key(?: of|:) ([^()[\]]{1,12})[)\]]$/i,
  /\s[([](?:in )?([A-G][#b♯♭]?m?)[)\]]$/,
  /(?: \p{Pd} |\t)([A-G][#b♯♭]?m?)$/u,
];

const TRAILING_EMOJI = /\s[\s\p{Extended_Pictographic}\p{Emoji_Modifier}✓\u200d\ufe0f]+$/u;
const TRAILING_SEPARATOR = /(?:\s[\p{Pd}−|·]+|[,;])?\s*$/u;

/** In order of precedence. A hyphen needs a space beside it, and a dash between digits is a range. */
const SEPARATORS = [/ (?:[\p{Pd}−]+|\|) /u, / [\p{Pd}−]+(?=\p{L})|[\p{Pd}−]+ /u, /[—―－]|--|–(?!\d)/];

/** The middle part of "Title - 2011 Remaster - Artist". */
const VERSION_NOTE = /\b(?:live|remaster(?:ed)?|version|(?:re)?mix|edit|acoustic|reprise|mono|part|pt)\b/i;

const QUOTED_TITLE_AND_ARTIST = /^["“„«]([^"“”«»]+)["”“»],? (?:by|\p{Pd}) (.+)$/iu;
const QUOTED_TEXT = /^["“„«「]([^"“”«»「」]+)["”“»」]$/;
const EMPHASIZED_TEXT = /^[*_]{1,2}([^*_]+)[*_]{1,2}$/;

/** Removes the quotes or Markdown emphasis around a whole name. */
export function unwrapName(text: string): string {
  return text.trim().replace(EMPHASIZED_TEXT, '$1').replace(QUOTED_TEXT, '$1').trim();
}

export function swapTitleAndArtist(song: ParsedSong): ParsedSong {
  return song.artist === null ? song : { ...song, title: song.artist, artist: song.title };
}

/** Splits `text` at the first of `patterns` that matches after its start. */
function splitSuffix(text: string, patterns: RegExp[]): { text: string; suffix?: string } {
  const match = patterns.map((pattern) => pattern.exec(text)).find((result) => result && result.index > 0);
  if (!match) return { text };
  return { text: text.slice(0, match.index).replace(TRAILING_SEPARATOR, ''), suffix: match[1] };
}

function splitDuration(line: string): { text: string; durationSeconds: number | null } {
  const { text, suffix = '' } = splitSuffix(line, TRAILING_DURATIONS);
  const durationSeconds = parseDurationSeconds(suffix.replace(/m ?(\d\d)s?$/i, ':$1'));
  return { text: durationSeconds === null ? line : text, durationSeconds };
}

/** Removes a trailing duration and a trailing key, in either order. */
function splitAnnotations(line: string) {
  const outerKey = splitSuffix(line.trim(), TRAILING_KEYS);
  const { text, durationSeconds } = splitDuration(outerKey.text);
  const innerKey = splitSuffix(text, TRAILING_KEYS);
  return { text: innerKey.text, durationSeconds, key: outerKey.suffix ?? innerKey.suffix };
}

function splitTitleAndArtist(text: string): string[] {
  const quotedParts = QUOTED_TITLE_AND_ARTIST.exec(text)?.slice(1);
  if (quotedParts) return quotedParts;

  // A dash inside brackets, as in "Layla (Live - 1992)", is not a separator.
  const maskedText = text.replace(/\([^()]*\)|\[[^[\]]*\]/g, (group) => '_'.repeat(group.length));
  const match = SEPARATORS.map((pattern) => pattern.exec(maskedText)).find(
    (result) => result && result.index > 0,
  );
  if (!match) return [text];

  const artistIndex = match.index + match[0].length;
  const [middlePart = '', lastPart] = splitTitleAndArtist(text.slice(artistIndex));
  if (lastPart && VERSION_NOTE.test(middlePart)) return [text.slice(0, artistIndex) + middlePart, lastPart];
  return [text.slice(0, match.index), text.slice(artistIndex)];
}

/** Parses a line that has no list marker. Of tab-separated cells, the first two are the title and artist. */
export function parseSongLine(line: string): ParsedSong {
  const whole = splitAnnotations(
    line.replace(TRAILING_EMOJI, '').replace(TRAILING_SEPARATOR, '').replace(EMPHASIZED_TEXT, '$1'),
  );
  const [firstCell = '', ...otherCells] = whole.text.split(/ ?\t\s*(?:\p{Pd}\s+)?/u);
  const durationCell = otherCells.find((cell) => /^[\d:]+:\d\d$/.test(cell));
  const artistCell = otherCells.find((cell) => cell !== durationCell);
  const [titleText = '', artist = ''] = artistCell ? [firstCell, artistCell] : splitTitleAndArtist(firstCell);
  // Only brackets annotate a title that an artist follows, so "John 3:16 - Keith Urban" keeps its verse.
  const title = /[)\]]$/.test(titleText) ? splitAnnotations(titleText) : { ...whole, text: titleText };
  const key = whole.key ?? title.key;
  return {
    title: unwrapName(title.text),
    artist: unwrapName(artist) || null,
    durationSeconds:
      whole.durationSeconds ?? title.durationSeconds ?? parseDurationSeconds(durationCell ?? ''),
    ...(key && { key }),
  };
}
