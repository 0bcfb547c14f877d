import { z } from 'zod';

import { createNameField, MAX_NAME_LENGTH } from '../fields';
import { normalizeText } from '../text';

const SETLIST_TEMPLATES = ['oneSet', 'twoSets', 'threeSets', 'wedding'] as const;
type SetlistTemplate = (typeof SETLIST_TEMPLATES)[number];

export const TEMPLATE_LABELS: Record<SetlistTemplate, string> = {
  oneSet: '1 set',
  twoSets: '2 sets',
  threeSets: '3 sets',
  wedding: 'Wedding',
};

export const TEMPLATE_SECTION_NAMES: Record<SetlistTemplate, string[]> = {
  oneSet: ['Set 1'],
  twoSets: ['Set 1', 'Set 2', 'Encore'],
  threeSets: ['Set 1', 'Set 2', 'Set 3', 'Encore'],
  wedding: ['Ceremony', 'Cocktail hour', 'Dinner', 'Dancing'],
};

export const setlistFormSchema = z.object({
  name: createNameField('Give the setlist a name.'),
  template: z.enum(SETLIST_TEMPLATES),
});

export type SetlistInput = z.output<typeof setlistFormSchema>;

export const sectionFormSchema = z.object({ name: createNameField('Give the section a name.') });

function includesName(names: string[], name: string): boolean {
  return names.map(normalizeText).includes(normalizeText(name));
}

/** The first of "Set 1", "Set 2"… that is not among `usedNames`. */
export function getNextSetName(usedNames: string[]): string {
  let setNumber = 1;
  while (includesName(usedNames, `Set ${setNumber}`)) setNumber += 1;
  return `Set ${setNumber}`;
}

export function listUnusedSectionPresets(usedNames: string[]): string[] {
  const presets = [getNextSetName(usedNames), 'Encore', ...TEMPLATE_SECTION_NAMES.wedding, 'Requests'];
  return presets.filter((name) => !includesName(usedNames, name));
}

/** "Friday" gives "Friday copy", which gives "Friday copy 2". */
export function getCopyName(name: string): string {
  const [, baseName = name, copyNumber = '1'] = /^(.+) copy(?: (\d{1,6}))?$/.exec(name) ?? [];
  const suffix = baseName === name ? ' copy' : ` copy ${Number(copyNumber) + 1}`;
  return (
    Array.from(baseName)
      .slice(0, MAX_NAME_LENGTH - suffix.length)
      .join('') + suffix
  );
}
