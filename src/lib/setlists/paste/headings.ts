interface Heading {
  /** Null for a break, which starts a section without naming it. */
  name: string | null;
  /** The songs that follow the name on the same line. */
  songTexts?: string[];
}

/** Also bounds the backtracking of the patterns below. */
const MAX_HEADING_LENGTH = 120;

const COUNT = String.raw`(?:#? ?\d{1,2}| (?:one|two|three|four|five|six|[ivx]{1,4}|[a-d]))`;
const ORDINAL = String.raw`(?:\d(?:st|nd|rd|th)|first|second|third|fourth|fifth|last|final|main|opening|acoustic|electric|dinner|dance|late)`;
const SET_NAME = `set ?${COUNT}|${ORDINAL} set`;
const ENCORE_NAME = `(?:${ORDINAL} )?encores?(?: ?${COUNT})?`;
const EVENT_NAME = `act ?${COUNT}|ceremony|cocktail hour|cocktails|dinner|reception|dancing|sound ?check|requests|extras|spares`;
const TIMING = String.raw`(?:[\s\d:.,~@()[\]–—-]|[ap]\.?m|min(?:ute)?s?|h(?:ou)?rs?|songs?|to)*`;

/** A usual name, with an optional time or length: "Set 2 (45 min)". */
const USUAL_NAME = new RegExp(
  String.raw`^(${SET_NAME}|${ENCORE_NAME}|${EVENT_NAME})(?:[\s:.,(]${TIMING})?$`,
  'i',
);
/** "Set 2: Acoustic". The same form after "Encore" is a song and its artist. */
const DESCRIBED_SET = new RegExp(String.raw`^(?:${SET_NAME}) ?[:(–—-]`, 'i');
const ENCORE_WITH_SONG = new RegExp(String.raw`^(${ENCORE_NAME}) ?:\s*(.+)$`, 'i');
const SET_WITH_SONGS = new RegExp(String.raw`^(${SET_NAME}) ?:(.+)$`, 'i');
/** A comma, or the arrow of a segue. */
const SONG_SEPARATOR = /, | -?> /;
/** Fewer parts can be a description: "Set 1: Friday, June 5, 9 PM". */
const MIN_INLINE_SONG_COUNT = 4;
const BREAK = new RegExp(
  String.raw`^(?:\d+[ -]?min(?:ute)?s? )?(?:(?:set ?)?break|intermission|interval|set ?list)(?: ?[(–—-]${TIMING})?$`,
  'i',
);

/** Each captures the name: "## Name", "--- Name ---", "=== Name", "**Name**", "[Name]" and "Name:". */
const DECORATIONS = [
  /^#{1,6} (.+?)[ #]*$/,
  /^[\p{Pd}=~─━═]+ ?([^\p{Pd}=~─━═ ].*?) ?[\p{Pd}=~─━═]{2,}$/u,
  /^(?:={2,}|-{3,}) ?([^=\- ].*)$/,
  /^[*_]{2,} ?([^*_]+?) ?[*_]{2,}$/,
  /^[[【] ?([^[\]【】]{2,}?) ?[\]】]$/,
  /^(?!\d+[.)])(.*[^:： ]) ?[:：]+$/,
];
/** Symbols that mark a heading only around a usual name, because they also surround songs. */
const SYMMETRIC_SYMBOLS = /^([^\p{L}\p{N}\s"']{1,8}) ?(.+?) ?\1$/u;

function removeDecorations(text: string): string {
  const name = DECORATIONS.map((pattern) => pattern.exec(text)?.[1]).find(Boolean);
  return name ? removeDecorations(name) : text;
}

/** "Set 1: Misty, Caravan > Shout, Moonglow". */
function parseInlineSet(line: string): Heading | null {
  const [, name, listText = ''] = SET_WITH_SONGS.exec(line) ?? [];
  const songTexts = listText.split(SONG_SEPARATOR);
  return name && songTexts.length >= MIN_INLINE_SONG_COUNT ? { name, songTexts } : null;
}

/** Returns null when `line` is not a heading. A numbered or bulleted "Encore" is a song. */
export function parseHeading(line: string): Heading | null {
  const inlineSet = parseInlineSet(line);
  if (inlineSet) return inlineSet;
  if (line.length > MAX_HEADING_LENGTH) return null;
  const text = removeDecorations(line);
  const bareText = SYMMETRIC_SYMBOLS.exec(text)?.[2] ?? text;
  if (BREAK.test(bareText)) return { name: null };

  const usualName = USUAL_NAME.exec(bareText)?.[1];
  if (usualName) return { name: usualName };

  const [, encoreName, songText = ''] = ENCORE_WITH_SONG.exec(text) ?? [];
  if (encoreName) return { name: encoreName, songTexts: [songText] };

  return text !== line || DESCRIBED_SET.test(text) ? { name: text } : null;
}
