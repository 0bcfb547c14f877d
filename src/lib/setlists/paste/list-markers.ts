interface NumberPrefix {
  /** Several for a letter that is also a Roman numeral. */
  values: number[];
  /** False when the prefix can also be the start of a title, as in "9 to 5". */
  isUnambiguous: boolean;
  remainingText: string;
}

/** One bullet, dash, arrow, emoji or checkbox. A single period or a quote starts a title instead. */
const BULLET =
  /^(?:\[[ xX✓✔]?\]|\([ xX✓✔]\)|o\t|\*(?![^*\s][^*]*\*|\*[^*]+\*\*)|[\p{Pd}\p{So}\p{Co}\p{Emoji_Modifier}+>•‣⁃∙·・−›→⇒◻◼◽◾▷\u200d\ufe0e\ufe0f])\s*/u;

/** Each captures the number or letter: "1.", "(1)", "1:", "1、", "01 ", "1 - ", "a)", "①" and a keycap. */
const UNAMBIGUOUS_PREFIXES = [
  /^(?:#|no\. ?)?(\p{Nd}{1,4}) ?(?:\.?[)\]）、]|[.．](?![\p{Nd}.])|[:：](?!\p{Nd}))/iu,
  /^[([（](\p{Nd}{1,3})[)\]）]\.?/u,
  /^(0\d)(?:\s|[\p{Pd}_](?!\d))/u,
  /^(1) \p{Pd} /u,
  /^\(?([a-z]|[ivx]{2,6})\)\s/,
  /^([①-⑳❶-❿])/,
  /^(\d)\ufe0f?\u20e3(?:\d\ufe0f?\u20e3)*/,
];

/** "2 Title", "2 - Title", "#2 Title", "2.22", "B. Title" and "II. Title". */
const AMBIGUOUS_PREFIXES = [
  /^(?:#|no\. ?|track |song )?(\p{Nd}{1,3}|1000)(?:[\s.]|[\p{Pd}/](?!\p{Nd}))/iu,
  /^\(?([a-z]|[ivx]{2,6})[.)]\s/i,
];

/** A song's start and optional end, in a tracklist or a running order: "[1:02:30]" or "9.15-9.20pm". */
const TIMESTAMP = /^(?:[([]?\d{1,2}[:.]\d\d(?::\d\d)?(?: ?[ap]m)?[)\]]?(?: ?[-–] ?|\s+)){1,2}/i;

const ROMAN_DIGIT_VALUES: Record<string, number> = { i: 1, v: 5, x: 10 };

/** Allows for songs that were deleted from a list without renumbering it. */
const MAX_NUMBERING_GAP = 3;
/** Numbers that are all higher are catalog or hymn numbers. */
const MAX_FIRST_NUMBER = 99;

function removeBullets(text: string): string {
  return BULLET.test(text) ? removeBullets(text.replace(BULLET, '')) : text;
}

/** Unicode encodes each script's digits as a run from 0 to 9. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let value = 0;
  while (/\p{Nd}/u.test(String.fromCodePoint(codePoint - value - 1))) value += 1;
  return value % 10;
}

function parseRomanNumeral(numeral: string): number {
  const values = Array.from(numeral, (digit) => ROMAN_DIGIT_VALUES[digit] ?? NaN);
  return values.reduce(
    (total, value, index) => total + (value < (values[index + 1] ?? 0) ? -value : value),
    0,
  );
}

function getLabelValues(label: string): number[] {
  const text = label.normalize('NFKC').toLowerCase();
  if (/^\p{Nd}+$/u.test(text)) return [Number(Array.from(text, getDigitValue).join(''))];
  const alphabetIndex = text.length === 1 ? text.charCodeAt(0) - 'a'.charCodeAt(0) : NaN;
  return [alphabetIndex + 1, parseRomanNumeral(text)].filter(Number.isFinite);
}

function readNumberPrefix(text: string): NumberPrefix | null {
  for (const pattern of [...UNAMBIGUOUS_PREFIXES, ...AMBIGUOUS_PREFIXES]) {
    const [prefix, label] = pattern.exec(text) ?? [];
    if (!prefix || !label) continue;
    return {
      values: getLabelValues(label),
      isUnambiguous: UNAMBIGUOUS_PREFIXES.includes(pattern),
      remainingText: removeBullets(text.slice(prefix.length).trim()),
    };
  }
  return null;
}

type OptionalPrefix = NumberPrefix | null | undefined;

function isAscending(first: OptionalPrefix, second: OptionalPrefix, maxGap: number): boolean {
  if (!first || !second) return false;
  return first.values.some((start) => second.values.some((end) => end > start && end - start <= maxGap));
}

/** True when most lines have a prefix, one is at most `MAX_FIRST_NUMBER`, and two adjacent ones are consecutive. */
function isNumberedList(prefixes: OptionalPrefix[]): boolean {
  return (
    prefixes.filter(Boolean).length > prefixes.length / 2 &&
    prefixes.some((prefix) => prefix?.values.some((value) => value <= MAX_FIRST_NUMBER)) &&
    prefixes.some((prefix, index) => isAscending(prefix, prefixes[index + 1], 1))
  );
}

/** Returns the prefixes that are numbering, as opposed to the first word of a title. */
function findNumbering(sections: OptionalPrefix[][]): Set<OptionalPrefix> {
  const prefixes = sections.flat().filter((prefix) => !!prefix);
  const prefixesInNumberedLists = new Set(
    isNumberedList(sections.flat()) ? prefixes : sections.filter(isNumberedList).flat(),
  );
  return new Set(
    prefixes.filter((prefix, index) => {
      const isInSequence =
        prefix.values.includes(1) ||
        isAscending(prefixes[index - 1], prefix, MAX_NUMBERING_GAP) ||
        isAscending(prefix, prefixes[index + 1], MAX_NUMBERING_GAP);
      return prefix.isUnambiguous || (isInSequence && prefixesInNumberedLists.has(prefix));
    }),
  );
}

/** A timestamp counts only where most lines have one, because "5:15" is also a title. */
function removeTimestamps(sections: string[][]): string[][] {
  const allLines = sections.flat();
  const timestampCount = allLines.filter((line) => TIMESTAMP.test(line)).length;
  if (timestampCount < 2 || timestampCount <= allLines.length / 2) return sections;
  return sections.map((lines) => lines.map((line) => removeBullets(line.replace(TIMESTAMP, ''))));
}

/** Removes the bullets, checkboxes, a timestamp and one number from the start of each line of each section. */
export function removeListMarkers(sections: string[][]): string[][] {
  const parsedSections = removeTimestamps(sections.map((lines) => lines.map(removeBullets))).map((lines) =>
    lines.map((text) => ({ text, prefix: readNumberPrefix(text) })),
  );
  const numbering = findNumbering(parsedSections.map((lines) => lines.map((line) => line.prefix)));
  return parsedSections.map((lines) =>
    lines.map(({ text, prefix }) => (prefix && numbering.has(prefix) ? prefix.remainingText : text)),
  );
}
