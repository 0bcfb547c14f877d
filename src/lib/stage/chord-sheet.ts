/** Text that starts under `chord`. The chord is empty for text that has none. */
interface ChordSegment {
  chord: string;
  text: string;
}

/** The segments of one word. A line wraps between words, so each chord stays above its syllable. */
export type ChordWord = ChordSegment[];

export type SheetLine =
  | { kind: 'blank' | 'heading' | 'lyric' | 'chords' | 'tablature'; text: string }
  | { kind: 'chordedLyric'; text: string; words: ChordWord[] };

const CHORD =
  /^\(?(?:[A-G][#b♯♭]?(?:maj|min|dim|aug|sus|add|alt|[mM\d#b♯♭+°øΔ()-])*(?:\/(?:[A-G][#b♯♭]?|\d+))?\)?\*?|N\.?C\.?)$/;
const BAR_SYMBOL = /^(?:[|:/%.-]+|\(?(?:x\d+|\d+x)\)?)$/i;
const LINE_LABEL = /^[^:]{1,20}:\s/;
const TABLATURE = /^\s*[A-Ga-g]?[#b]?\s?[|:][-\d|:hpbrxsv/\\~^().* ]*-{3}/;
const PART_NAME =
  /^\(?((?:intro|verse|pre-?chorus|chorus|refrain|bridge|solo|instrumental|interlude|outro|coda)(?: \d+)?)\)?:?$/i;
const BRACKETED_TEXT = /^\[([^[\]]+)\]$/;
const CHORDPRO_DIRECTIVE = /^\{(\w+)(?::\s*(.*))?\}$/;
const PART_NAMES_BY_DIRECTIVE = new Map([
  ['soc', 'chorus'],
  ['sov', 'verse'],
  ['sob', 'bridge'],
  ['sot', 'tab'],
]);
const TAB_WIDTH = 8;

function isChordLine(line: string): boolean {
  const tokens = line.trim().split(/\s+/);
  return (
    tokens.some((token) => CHORD.test(token)) &&
    tokens.every((token) => CHORD.test(token) || BAR_SYMBOL.test(token))
  );
}

function groupIntoWords(segments: ChordSegment[]): ChordWord[] {
  const words: ChordWord[] = [];
  for (const { chord, text } of segments) {
    const pieces = text.replace(/\s+/g, ' ').match(/\S+ ?| /g) ?? [''];
    for (const [index, piece] of pieces.entries()) {
      const segment = { chord: index === 0 ? chord : '', text: piece };
      const lastWord = words.at(-1);
      if (segment.chord === '' && piece.trim() === '') continue;
      if (lastWord && /\S$/.test(lastWord.at(-1)?.text ?? '')) lastWord.push(segment);
      else words.push([segment]);
    }
  }
  return words;
}

function buildChordedLyric(segments: ChordSegment[]): SheetLine {
  const text = segments.map((segment) => segment.text).join('');
  if (text.trim() === '')
    return {
      kind: 'chords',
      text: segments
        .map(({ chord }) => chord)
        .join('  ')
        .trim(),
    };
  return { kind: 'chordedLyric', text: text.trim(), words: groupIntoWords(segments) };
}

/** Splits "A[G]mazing [C]grace" at its chords. Other text in brackets stays text. */
function splitInlineChords(line: string): ChordSegment[] {
  let segment = { chord: '', text: '' };
  const segments = [segment];
  for (const part of line.split(/(\[[^[\]]+\])/)) {
    const chord = BRACKETED_TEXT.exec(part)?.[1];
    if (chord && CHORD.test(chord)) {
      segment = { chord, text: '' };
      segments.push(segment);
    } else {
      segment.text += part;
    }
  }
  return segments;
}

/** Splits `lyric` at the column of each chord of `chordLine`. */
function splitAtChordColumns(chordLine: string, lyric: string): ChordSegment[] {
  const matches = [...chordLine.matchAll(/\S+/g)];
  return [
    { chord: '', text: lyric.slice(0, matches[0]?.index) },
    ...matches.map((match, index) => ({
      chord: match[0],
      text: lyric.slice(match.index, matches[index + 1]?.index),
    })),
  ];
}

/** Stage mode displays the title itself, and the end of a part needs no label. */
function parseDirective(name: string, value = ''): SheetLine {
  if (/^(?:t|title|st|subtitle|artist|eo\w|end_of_\w+)$/.test(name)) return { kind: 'blank', text: '' };
  if (/^(?:c|ci|comment\w*)$/.test(name)) return { kind: 'heading', text: value };
  const partName = PART_NAMES_BY_DIRECTIVE.get(name) ?? /^start_of_(\w+)/.exec(name)?.[1];
  return { kind: 'heading', text: partName ? value || partName : `${name} ${value}`.trim() };
}

function parseLine(text: string): SheetLine {
  const trimmedText = text.trim();
  if (trimmedText === '') return { kind: 'blank', text: '' };
  if (TABLATURE.test(text)) return { kind: 'tablature', text };
  if (isChordLine(text.replace(LINE_LABEL, ''))) return { kind: 'chords', text };

  const segments = splitInlineChords(text);
  if (segments.length > 1) return buildChordedLyric(segments);

  const [, directiveName, directiveValue] = CHORDPRO_DIRECTIVE.exec(trimmedText) ?? [];
  if (directiveName) return parseDirective(directiveName.toLowerCase(), directiveValue);

  const heading = (BRACKETED_TEXT.exec(trimmedText) ?? PART_NAME.exec(trimmedText))?.[1];
  return heading ? { kind: 'heading', text: heading } : { kind: 'lyric', text };
}

/** Returns the one line that replaces two adjacent lines, or null when they stay apart. */
function mergeLines(first: SheetLine, second: SheetLine): SheetLine | null {
  if (first.kind === 'blank' && second.kind === 'blank') return first;
  if (first.kind === 'tablature' && second.kind === 'tablature')
    return { kind: 'tablature', text: `${first.text}\n${second.text}` };
  if (first.kind === 'chords' && second.kind === 'lyric' && isChordLine(first.text))
    return buildChordedLyric(splitAtChordColumns(first.text, second.text));
  return null;
}

function expandTabs(line: string): string {
  return line
    .split('\t')
    .reduce((expanded, part) => expanded + ' '.repeat(TAB_WIDTH - (expanded.length % TAB_WIDTH)) + part);
}

/** Parses plain lyrics, chords above the words, ChordPro and tablature into lines to display. */
export function parseChordSheet(lyrics: string): SheetLine[] {
  const lines: SheetLine[] = [];
  for (const text of lyrics.split('\n')) {
    const line = parseLine(expandTabs(text).trimEnd());
    const previousLine = lines.at(-1);
    const mergedLine = previousLine && mergeLines(previousLine, line);
    if (mergedLine) lines[lines.length - 1] = mergedLine;
    else if (previousLine || line.kind !== 'blank') lines.push(line);
  }
  return lines;
}
