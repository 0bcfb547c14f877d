import { normalizeText } from '../text';
import { hasSpelling, type SearchTerm } from './terms';

const EXCERPT_LEAD_LENGTH = 24;
const EXCERPT_LENGTH = 120;

interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Also returns, for each code unit of the normalized text, the index of the character that it came from. */
function normalizeCharacters(characters: string[]) {
  const normalizedByCharacter = new Map(
    [...new Set(characters)].map((character) => [
      character,
      /\s/.test(character) ? ' ' : normalizeText(character),
    ]),
  );
  let normalizedText = '';
  const sourceIndexes: number[] = [];
  characters.forEach((character, index) => {
    normalizedText += normalizedByCharacter.get(character);
    while (sourceIndexes.length < normalizedText.length) sourceIndexes.push(index);
  });
  return { normalizedText, sourceIndexes };
}

/** Marks one occurrence of each spelling in `text`, at the start of a word where there is one. */
export function splitByMatches(text: string, terms: SearchTerm[]): TextSegment[] {
  const characters = Array.from(text.normalize('NFC'));
  const { normalizedText, sourceIndexes } = normalizeCharacters(characters);
  const matchFlags = characters.map(() => false);

  for (const spelling of terms.flatMap((term) => term.spellings)) {
    const wordStartIndex = ` ${normalizedText}`.indexOf(` ${spelling}`);
    const startIndex = wordStartIndex >= 0 ? wordStartIndex : normalizedText.indexOf(spelling);
    if (startIndex < 0) continue;
    const lastSourceIndex = sourceIndexes[startIndex + spelling.length - 1] ?? 0;
    matchFlags.fill(true, sourceIndexes[startIndex], lastSourceIndex + 1);
  }

  const segments: TextSegment[] = [];
  characters.forEach((character, index) => {
    const isMatch = matchFlags[index] === true;
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += character;
    else segments.push({ text: character, isMatch });
  });
  return segments;
}

/** Explains a match that `visibleText` does not show, with the passage of `hiddenTexts` that has it. */
export function findExcerpt(visibleText: string, hiddenTexts: string[], terms: SearchTerm[]): string {
  const hiddenTerms = terms.filter((term) => !hasSpelling(normalizeText(visibleText), term));
  const hiddenText = hiddenTexts.find((text) =>
    hiddenTerms.some((term) => hasSpelling(normalizeText(text), term)),
  );
  if (hiddenText === undefined) return '';

  const text = hiddenText.normalize('NFC').replace(/\s+/g, ' ');
  const [firstSegment] = splitByMatches(text, hiddenTerms);
  const matchIndex = firstSegment?.isMatch === false ? firstSegment.text.length : 0;
  if (matchIndex <= EXCERPT_LEAD_LENGTH) return text.slice(0, EXCERPT_LENGTH);
  const lead = text.slice(matchIndex - EXCERPT_LEAD_LENGTH, matchIndex).replace(/^\S* /, '');
  return `…${lead}${text.slice(matchIndex, matchIndex + EXCERPT_LENGTH)}`;
}
