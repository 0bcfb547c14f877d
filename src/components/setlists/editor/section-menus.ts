import { router } from 'expo-router';

import { moveSection, removeSection } from '@/lib/setlists/section-edits';
import type { Setlist, SetlistSection } from '@/lib/setlists/setlist';
import { listUnusedSectionPresets } from '@/lib/setlists/setlist-form';
import { formatCount } from '@/lib/text';
import type { ServiceContext } from '@/services/context';
import { addSection, editSetlist } from '@/services/setlists/edit-setlist';
import { openSongPicker, showUndoToast } from '@/state/setlists';

import { moveRowWithUndo } from './move-row';
import { type MenuAction, showActionMenu } from '../../overlays/prompts';

function openSectionForm(setlistId: string, sectionId?: string) {
  router.push({ pathname: '/setlists/section-form', params: { setlistId, sectionId } });
}

export function showAddSectionMenu(context: ServiceContext, setlist: Setlist) {
  const presetActions = listUnusedSectionPresets(setlist.sections.map(({ name }) => name)).map(
    (name): MenuAction => ({
      label: name,
      icon: 'plus',
      color: 'song',
      onSelect: async () => showUndoToast(`Added ${name}`, await addSection(context, setlist.id, name)),
    }),
  );
  return showActionMenu('Add section', [
    { label: 'Your own name', icon: 'edit-3', onSelect: () => openSectionForm(setlist.id) },
    ...presetActions,
  ]);
}

export function showSectionMenu(
  context: ServiceContext,
  setlist: Setlist,
  { id, name, entries }: SetlistSection,
) {
  const index = setlist.sections.findIndex((section) => section.id === id);

  function moveToIndex(toIndex: number) {
    return moveRowWithUndo(context, setlist, id, (sections) => moveSection(sections, id, toIndex));
  }

  async function removeWithUndo() {
    showUndoToast(
      `Removed ${name}`,
      await editSetlist(context, setlist.id, (sections) => removeSection(sections, id)),
    );
  }

  return showActionMenu(name, [
    { label: 'Add songs', icon: 'plus', onSelect: () => openSongPicker(setlist.id, id) },
    { label: 'Rename', icon: 'edit-2', color: 'date', onSelect: () => openSectionForm(setlist.id, id) },
    index > 0 && {
      label: 'Move up',
      icon: 'arrow-up',
      color: 'song',
      onSelect: () => moveToIndex(index - 1),
    },
    index < setlist.sections.length - 1 && {
      label: 'Move down',
      icon: 'arrow-down',
      color: 'song',
      onSelect: () => moveToIndex(index + 1),
    },
    setlist.sections.length > 1 && {
      label: 'Remove section',
      description:
        entries.length > 0 ? `Takes its ${formatCount(entries.length, 'song')} off this setlist` : undefined,
      icon: 'minus-circle',
      color: 'expense',
      onSelect: removeWithUndo,
    },
  ]);
}
