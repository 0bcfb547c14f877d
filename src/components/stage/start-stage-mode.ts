import { router } from 'expo-router';
import { Keyboard } from 'react-native';

import { findSectionOfRow } from '@/lib/setlists/editor-rows';
import type { Setlist } from '@/lib/setlists/setlist';
import { joinParts } from '@/lib/text';
import type { ServiceContext } from '@/services/context';
import { updateSettings } from '@/services/settings';
import { getResumableEntry } from '@/services/stage/stage';
import { hideToast } from '@/state/toast';

import { showActionMenu, showConfirmation } from '../overlays/prompts';

/** Resolves with whether stage mode is on. */
async function offerStageMode(context: ServiceContext): Promise<boolean> {
  if (context.settingsStore.getState().isStageModeOn) return true;
  const isAccepted = await showConfirmation({
    icon: 'play',
    title: 'Turn on stage mode?',
    message:
      'One song at a time, in big type on a black screen that stays awake. Swipe for the next song, and tap the lyrics to scroll. You can turn it off in Settings.',
    confirmLabel: 'Turn on and start',
    cancelLabel: 'Not now',
  });
  if (isAccepted) await updateSettings(context, { isStageModeOn: true });
  return isAccepted;
}

function openStage(setlistId: string, entryId?: string) {
  Keyboard.dismiss();
  hideToast();
  router.navigate({ pathname: '/setlists/stage', params: { setlistId, entryId } });
}

/** Starts at `entryId`. Without it, offers to resume a performance that was interrupted. */
export async function startStageMode(context: ServiceContext, setlist: Setlist, entryId?: string) {
  if (!(await offerStageMode(context))) return;
  const entry = entryId ? null : await getResumableEntry(context, setlist);
  if (!entry) return openStage(setlist.id, entryId);
  await showActionMenu('Back on stage', [
    {
      label: 'Pick up where you left off',
      description: joinParts([findSectionOfRow(setlist.sections, entry.id)?.name, entry.song.title]),
      icon: 'play',
      onSelect: () => openStage(setlist.id, entry.id),
    },
    { label: 'Start from the top', icon: 'skip-back', color: 'song', onSelect: () => openStage(setlist.id) },
  ]);
}
