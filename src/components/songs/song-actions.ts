import { requireRecord } from '@/lib/errors';
import { formatCount, formatList } from '@/lib/text';
import { assertFeature } from '@/services/access';
import type { ServiceContext } from '@/services/context';
import { getSetlist } from '@/services/setlists/setlists';
import { deleteSongs, getSongDeletionImpact } from '@/services/songs/songs';
import { useAction } from '@/state/actions';
import { openSetlistPicker } from '@/state/setlists';
import { showToast } from '@/state/toast';

import { showConfirmation } from '../overlays/prompts';
import { addSongsWithUndo, chooseSection } from '../setlists/add-songs';

async function describeDeletion(context: ServiceContext, songIds: string[]): Promise<string> {
  const { setlistNames, setlistCount } = await getSongDeletionImpact(context, songIds);
  const loss = 'Lyrics and notes are deleted too. This can’t be undone.';
  if (setlistCount === 0) return loss;
  const names = setlistNames.map((name) => `“${name}”`);
  if (setlistCount > names.length) names.push(formatCount(setlistCount - names.length, 'more setlist'));
  return `${songIds.length === 1 ? 'It' : 'They'} will be removed from ${formatList(names)}. ${loss}`;
}

/** Resolves with whether the songs were deleted. `subject` names them in the question. */
export async function confirmSongDeletion(
  context: ServiceContext,
  songIds: string[],
  subject = formatCount(songIds.length, 'song'),
): Promise<boolean> {
  const isConfirmed = await showConfirmation({
    title: `Delete ${subject}?`,
    message: await describeDeletion(context, songIds),
    confirmLabel: songIds.length === 1 ? 'Delete song' : 'Delete songs',
    isDestructive: true,
  });
  if (!isConfirmed) return false;
  await deleteSongs(context, songIds);
  showToast({ message: `Deleted ${subject}` });
  return true;
}

/** Returns the handler that asks for a setlist and a section, and appends `songIds` to it. */
export function useAddToSetlist(songIds: string[], onAdded?: () => void) {
  const [addToSetlist] = useAction(async (context, setlistId: string) => {
    const setlist = requireRecord(await getSetlist(context, setlistId), 'setlist');
    const section = await chooseSection('Add to which section?', setlist.sections);
    if (!section) return;
    await addSongsWithUndo(
      context,
      { setlistId, sectionId: section.id },
      songIds,
      `${setlist.name}, ${section.name}`,
    );
    onAdded?.();
  });
  const [chooseSetlist] = useAction(async (context) => {
    assertFeature(context, 'setlists');
    openSetlistPicker(addToSetlist);
  });
  return chooseSetlist;
}
