import { useState } from 'react';

import type { Setlist } from '@/lib/setlists/setlist';
import { formatCount } from '@/lib/text';
import { useAction } from '@/state/actions';

import { Button } from '../Button';
import { addSongsWithUndo, chooseSection } from './add-songs';
import { goBack } from '../screen/navigation';
import { Screen } from '../screen/Screen';
import { ScreenHeader } from '../screen/ScreenHeader';
import { SongList } from '../songs/SongList';

interface SongPickerProps {
  setlist: Setlist;
  /** Without it, the user chooses the section after the songs. */
  sectionId?: string;
}

/** Adds songs from the library, in the order in which they were checked. */
export function SongPicker({ setlist, sectionId }: SongPickerProps) {
  const [songIds, setSongIds] = useState<string[]>([]);
  const presetSection = setlist.sections.find(({ id }) => id === sectionId);
  const [addSongs, isAdding] = useAction(async (context) => {
    const section = presetSection ?? (await chooseSection('Add to which section?', setlist.sections));
    if (!section) return;
    await addSongsWithUndo(context, { setlistId: setlist.id, sectionId: section.id }, songIds, section.name);
    // The screen stays tappable while it animates out.
    setSongIds([]);
    goBack();
  });

  return (
    <Screen
      header={<ScreenHeader title={`Add to ${(presetSection ?? setlist).name}`} isModal />}
      footer={
        <Button
          label={songIds.length === 0 ? 'Add songs' : `Add ${formatCount(songIds.length, 'song')}`}
          isFlexible
          isBusy={isAdding}
          isDisabled={songIds.length === 0}
          onPress={addSongs}
        />
      }
    >
      <SongList setlistId={setlist.id} selectedIds={songIds} onSelect={setSongIds} />
    </Screen>
  );
}
