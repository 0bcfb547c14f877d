import { type EntryPosition, moveEntries, moveSection, removeEntries } from './section-edits';
import type { SetlistEntry, SetlistSection } from './setlist';

/** A row of the editor's flat list: a section's header, or one of its entries. */
export interface EditorRow {
  id: string;
  section: SetlistSection;
  /** Null for the header. */
  entry: SetlistEntry | null;
  isLastInSection: boolean;
}

/** Leaves out the entries of collapsed sections, and of the section that is being dragged. */
export function buildEditorRows(sections: SetlistSection[], draggedRowId?: string): EditorRow[] {
  return sections.flatMap((section) => {
    const entries = section.isCollapsed || section.id === draggedRowId ? [] : section.entries;
    return [null, ...entries].map((entry, index) => ({
      id: (entry ?? section).id,
      section,
      entry,
      isLastInSection: index === entries.length,
    }));
  });
}

export function findSectionOfRow(
  sections: SetlistSection[],
  rowId: string | undefined,
): SetlistSection | undefined {
  return sections.find(({ id, entries }) => id === rowId || entries.some((entry) => entry.id === rowId));
}

/** An entry that is dropped under a collapsed section joins its end. */
function getPositionAfterRow(section: SetlistSection, rowId: string | undefined): EntryPosition {
  if (section.isCollapsed && rowId === section.id) return { sectionId: section.id };
  return { sectionId: section.id, index: section.entries.findIndex((entry) => entry.id === rowId) + 1 };
}

function dropEntry(sections: SetlistSection[], entryId: string, previousRowId: string | undefined) {
  const otherRows = removeEntries(sections, [entryId]);
  const section = previousRowId ? findSectionOfRow(otherRows, previousRowId) : otherRows[0];
  return section ? moveEntries(sections, [entryId], getPositionAfterRow(section, previousRowId)) : sections;
}

/** A section that is dropped among the rows of another section passes that section. */
function dropSection(
  sections: SetlistSection[],
  sectionId: string,
  previousRowId?: string,
  nextRowId?: string,
) {
  const [fromIndex = -1, previousIndex = -1, nextIndex = -1] = [sectionId, previousRowId, nextRowId].map(
    (rowId) => {
      const section = findSectionOfRow(sections, rowId);
      return section && sections.indexOf(section);
    },
  );
  if (previousIndex > fromIndex) return moveSection(sections, sectionId, previousIndex);
  return nextIndex < fromIndex ? moveSection(sections, sectionId, nextIndex) : sections;
}

/** Moves the row `droppedId` to its position in `rowIds`, the displayed rows after a drag. */
export function applyDrop(sections: SetlistSection[], droppedId: string, rowIds: string[]): SetlistSection[] {
  const rowIndex = rowIds.indexOf(droppedId);
  if (rowIndex < 0) return sections;
  return sections.some((section) => section.id === droppedId)
    ? dropSection(sections, droppedId, rowIds[rowIndex - 1], rowIds[rowIndex + 1])
    : dropEntry(sections, droppedId, rowIds[rowIndex - 1]);
}
