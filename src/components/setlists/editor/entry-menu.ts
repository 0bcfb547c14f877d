import { findSectionOfRow } from '@/lib/setlists/editor-rows';
import {
  type EntryPosition,
  getAdjacentPosition,
  moveEntries,
  removeEntries,
} from '@/lib/setlists/section-edits';
import type { Setlist, SetlistEntry } from '@/lib/setlists/setlist';
import type { ServiceContext } from '@/services/context';
import { editSetlist } from '@/services/setlists/edit-setlist';
import { showUndoToast } from '@/state/setlists';
import { openSongForm } from '@/state/songs';

import { showActionMenu } from '../../overlays/prompts';
import { startStageMode } from '../../stage/start-stage-mode';
import { chooseSection } from '../add-songs';
import { moveRowWithUndo } from './move-row';

export function showEntryMenu(context: ServiceContext, setlist: Setlist, { id, song }: SetlistEntry) {
  const positionAbove = getAdjacentPosition(setlist.sections, id, -1);
  const positionBelow = getAdjacentPosition(setlist.sections, id, 1);
  const ownSection = findSectionOfRow(setlist.sections, id);
  const otherSections = setlist.sections.filter((section) => section !== ownSection);

  function moveEntry(position: EntryPosition) {
    return moveRowWithUndo(context, setlist, id, (sections) => moveEntries(sections, [id], position));
  }

  async function moveToSection() {
    const section = await chooseSection('Move to which section?', otherSections);
    if (section) await moveEntry({ sectionId: section.id });
  }

  async function removeEntry() {
    const change = await editSetlist(context, setlist.id, (sections) => removeEntries(sections, [id]));
    showUndoToast(`Removed “${song.title}”`, change);
  }

  return showActionMenu(song.title, [
    { label: 'Stage from here', icon: 'play', onSelect: () => startStageMode(context, setlist, id) },
    { label: 'Edit song', icon: 'edit-2', color: 'date', onSelect: () => openSongForm(song.id) },
    positionAbove !== null && {
      label: 'Move up',
      icon: 'arrow-up',
      color: 'song',
      onSelect: () => moveEntry(positionAbove),
    },
    positionBelow !== null && {
      label: 'Move down',
      icon: 'arrow-down',
      color: 'song',
      onSelect: () => moveEntry(positionBelow),
    },
    otherSections.length > 0 && {
      label: 'Move to section',
      description: otherSections.length === 1 ? otherSections[0]?.name : undefined,
      icon: 'corner-down-right',
      color: 'song',
      onSelect: moveToSection,
    },
    { label: 'Remove from setlist', icon: 'minus-circle', color: 'expense', onSelect: removeEntry },
  ]);
}
