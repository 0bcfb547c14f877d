import { moveItem } from '../collections';
import { getEntries, type SetlistEntry, type SetlistSection } from './setlist';

// An edit that names a missing section or entry returns the sections unchanged.

export type SectionEdit = (sections: SetlistSection[]) => SetlistSection[];

export interface EntryPosition {
  sectionId: string;
  /** Counted without the entries that are being moved. The default is the end of the section. */
  index?: number;
}

export function insertEntries(
  sections: SetlistSection[],
  entries: SetlistEntry[],
  { sectionId, index = Infinity }: EntryPosition,
): SetlistSection[] {
  return sections.map((section) =>
    section.id === sectionId
      ? {
          ...section,
          entries: [...section.entries.slice(0, index), ...entries, ...section.entries.slice(index)],
        }
      : section,
  );
}

export function removeEntries(sections: SetlistSection[], entryIds: string[]): SetlistSection[] {
  const removedIds = new Set(entryIds);
  return sections.map((section) => ({
    ...section,
    entries: section.entries.filter((entry) => !removedIds.has(entry.id)),
  }));
}

/** The moved entries keep their order in the setlist. */
export function moveEntries(
  sections: SetlistSection[],
  entryIds: string[],
  position: EntryPosition,
): SetlistSection[] {
  if (!sections.some((section) => section.id === position.sectionId)) return sections;
  const movedIds = new Set(entryIds);
  const entries = getEntries(sections).filter((entry) => movedIds.has(entry.id));
  return insertEntries(removeEntries(sections, entryIds), entries, position);
}

/** The position one step up (-1) or down (1), which can be in the adjacent section. Null at either end. */
export function getAdjacentPosition(
  sections: SetlistSection[],
  entryId: string,
  step: -1 | 1,
): EntryPosition | null {
  const section = sections.find(({ entries }) => entries.some((entry) => entry.id === entryId));
  if (!section) return null;
  const index = section.entries.findIndex((entry) => entry.id === entryId) + step;
  if (index >= 0 && index < section.entries.length) return { sectionId: section.id, index };
  const adjacentSection = sections[sections.indexOf(section) + step];
  if (!adjacentSection) return null;
  return { sectionId: adjacentSection.id, index: step === 1 ? 0 : adjacentSection.entries.length };
}

export function moveSection(
  sections: SetlistSection[],
  sectionId: string,
  toIndex: number,
): SetlistSection[] {
  const fromIndex = sections.findIndex((section) => section.id === sectionId);
  return fromIndex < 0 || toIndex < 0 ? sections : moveItem(sections, fromIndex, toIndex);
}

/** Removes the section with its entries. A setlist keeps at least one section. */
export function removeSection(sections: SetlistSection[], sectionId: string): SetlistSection[] {
  return sections.length > 1 ? sections.filter((section) => section.id !== sectionId) : sections;
}

/** Returns the order of `previous`, with each section's name and collapsed state from `current`. */
export function restoreOrder(current: SetlistSection[], previous: SetlistSection[]): SetlistSection[] {
  return previous.map((section) => ({
    ...(current.find(({ id }) => id === section.id) ?? section),
    entries: section.entries,
  }));
}

function serializeOrder(sections: SetlistSection[]): string {
  return sections.flatMap((section) => [section.id, ...section.entries.map((entry) => entry.id)]).join();
}

export function hasSameOrder(first: SetlistSection[], second: SetlistSection[]): boolean {
  return serializeOrder(first) === serializeOrder(second);
}
