import { useAction } from '@/state/actions';

import { Button } from '../Button';
import { confirmSongDeletion, useAddToSetlist } from './song-actions';

interface SongSelectionButtonsProps {
  songIds: string[];
  onDone: () => void;
}

export function SongSelectionButtons({ songIds, onDone }: SongSelectionButtonsProps) {
  const addToSetlist = useAddToSetlist(songIds, onDone);
  const [deleteSelection] = useAction(async (context) => {
    if (await confirmSongDeletion(context, songIds)) onDone();
  });
  const isEmpty = songIds.length === 0;
  return (
    <>
      <Button label="Delete" variant="destructive" isDisabled={isEmpty} onPress={deleteSelection} />
      <Button label="Add to setlist" isFlexible isDisabled={isEmpty} onPress={addToSetlist} />
    </>
  );
}
