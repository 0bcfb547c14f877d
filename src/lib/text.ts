/** Latin letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_FOLDINGS: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i' };

/** Removes case, accents, apostrophes and repeated spaces, so that "Don’t  Café" equals "dont cafe". */
export function normalizeText(text: string): string {
  return text
    .replace(/['‘’ʼ`´]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøłđı]/g, (letter) => LETTER_FOLDINGS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}

/** "1 gig", "2 gigs". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty `parts`: "Salem · usually $400". */
export function joinParts(parts: (string | false | null | undefined)[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}

/** "a", "a and b", "a, b and c". */
export function formatList(items: string[]): string {
  return joinParts([items.slice(0, -1).join(', '), items.at(-1)], ' and ');
}

export function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  return joinParts([initials[0], initials.length > 1 && initials.at(-1)], '').toUpperCase();
}
