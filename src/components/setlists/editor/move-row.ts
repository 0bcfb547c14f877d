import { findSectionOfRow } from '@/lib/setlists/editor-rows';
import type { SectionEdit } from '@/lib/setlists/section-edits';
import type { Setlist, SetlistSection } from '@/lib/setlists/setlist';
import type { ServiceContext } from '@/services/context';
import { editSetlist } from '@/services/setlists/edit-setlist';
import { showUndoToast } from '@/state/setlists';

/** Names the new position, because a screen reader's user does not see the row move. */
function describeMove(sections: SetlistSection[], rowId: string): string {
  const section = findSectionOfRow(sections, rowId);
  if (!section) return 'Moved';
  if (section.id === rowId) return `Moved ${section.name} to position ${sections.indexOf(section) + 1}`;
  return `Moved to song ${section.entries.findIndex((entry) => entry.id === rowId) + 1} of ${section.name}`;
}

/** Saves `moveRow`, which moves the section or entry `rowId`. */
export async function moveRowWithUndo(
  context: ServiceContext,
  setlist: Setlist,
  rowId: string,
  moveRow: SectionEdit,
) {
  const change = await editSetlist(context, setlist.id, moveRow);
  showUndoToast(describeMove(moveRow(change.previousSections), rowId), change);
}
