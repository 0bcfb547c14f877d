import { moveEntries, removeEntries } from '@/lib/setlists/section-edits';
import type { Setlist } from '@/lib/setlists/setlist';
import { formatCount } from '@/lib/text';
import { editSetlist } from '@/services/setlists/edit-setlist';
import { useAction } from '@/state/actions';
import { showUndoToast } from '@/state/setlists';

import { Button } from '../../Button';
import { chooseSection } from '../add-songs';

interface EntrySelectionButtonsProps {
  setlist: Setlist;
  entryIds: string[];
  onDone: () => void;
}

export function EntrySelectionButtons({ setlist, entryIds, onDone }: EntrySelectionButtonsProps) {
  const subject = formatCount(entryIds.length, 'song');
  const isEmpty = entryIds.length === 0;
  const canMove = setlist.sections.length > 1;

  const [removeSelection] = useAction(async (context) => {
    const change = await editSetlist(context, setlist.id, (sections) => removeEntries(sections, entryIds));
    showUndoToast(`Removed ${subject}`, change);
    onDone();
  });

  const [moveSelection] = useAction(async (context) => {
    const section = await chooseSection('Move to which section?', setlist.sections);
    if (!section) return;
    const change = await editSetlist(context, setlist.id, (sections) =>
      moveEntries(sections, entryIds, { sectionId: section.id }),
    );
    showUndoToast(`Moved ${subject} to ${section.name}`, change);
    onDone();
  });

  return (
    <>
      <Button
        label="Remove"
        variant="destructive"
        isFlexible={!canMove}
        isDisabled={isEmpty}
        onPress={removeSelection}
      />
      {canMove && <Button label="Move to section" isFlexible isDisabled={isEmpty} onPress={moveSelection} />}
    </>
  );
}
