import { router } from 'expo-router';

import { getEntries, type Setlist } from '@/lib/setlists/setlist';
import type { ServiceContext } from '@/services/context';
import { deleteSetlist, duplicateSetlist } from '@/services/setlists/setlists';
import { printSetlist, shareSetlistPdf, shareSetlistText } from '@/services/setlists/share-setlist';
import { useAction } from '@/state/actions';
import { openBookingPicker } from '@/state/bookings';
import { showToast } from '@/state/toast';

import { IconButton } from '../../IconButton';
import { showActionMenu, showConfirmation } from '../../overlays/prompts';
import { goBack } from '../../screen/navigation';
import { attachSetlistWithUndo } from '../attach-setlist';

async function openCopy(context: ServiceContext, setlist: Setlist) {
  const { id } = await duplicateSetlist(context, setlist.id);
  router.replace({ pathname: '/setlists/[id]', params: { id } });
  showToast({ message: 'Setlist duplicated' });
}

async function confirmDeletion(context: ServiceContext, setlist: Setlist) {
  const isConfirmed = await showConfirmation({
    title: `Delete “${setlist.name}”?`,
    message:
      'Its sections and order are lost, and it comes off any gig that uses it. The songs stay in your library.',
    confirmLabel: 'Delete setlist',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await deleteSetlist(context, setlist.id);
  goBack();
  showToast({ message: 'Setlist deleted' });
}

function showShareMenu(context: ServiceContext, setlist: Setlist) {
  return showActionMenu('Share or print', [
    {
      label: 'Share as text',
      description: 'For a message to the band',
      icon: 'message-square',
      color: 'person',
      onSelect: () => shareSetlistText(context, setlist),
    },
    {
      label: 'Share as PDF',
      description: 'In large type',
      icon: 'file-text',
      color: 'song',
      onSelect: () => shareSetlistPdf(context, setlist),
    },
    {
      label: 'Print',
      description: 'To tape to the stage floor',
      icon: 'printer',
      color: 'date',
      onSelect: () => printSetlist(context, setlist),
    },
  ]);
}

interface SetlistMenuButtonProps {
  setlist: Setlist;
  onSelectSongs: () => void;
}

export function SetlistMenuButton({ setlist, onSelectSongs }: SetlistMenuButtonProps) {
  const hasSongs = getEntries(setlist.sections).length > 0;
  const [attachSetlist] = useAction(attachSetlistWithUndo);
  const [shareSetlist] = useAction(showShareMenu, 'The setlist couldn’t be shared. Try again.');
  const [openMenu] = useAction((context) =>
    showActionMenu(setlist.name, [
      hasSongs && { label: 'Select songs', icon: 'check-circle', color: 'income', onSelect: onSelectSongs },
      hasSongs && {
        label: 'Share or print',
        icon: 'share',
        color: 'person',
        onSelect: () => shareSetlist(setlist),
      },
      {
        label: 'Attach to a gig',
        icon: 'calendar',
        color: 'date',
        onSelect: () => openBookingPicker((booking) => attachSetlist(booking.id, setlist.id)),
      },
      { label: 'Duplicate', icon: 'copy', color: 'song', onSelect: () => openCopy(context, setlist) },
      {
        label: 'Rename',
        icon: 'edit-2',
        onSelect: () => router.push({ pathname: '/setlists/form', params: { id: setlist.id } }),
      },
      {
        label: 'Delete',
        icon: 'trash-2',
        color: 'expense',
        onSelect: () => confirmDeletion(context, setlist),
      },
    ]),
  );
  return <IconButton icon="more-horizontal" label="More" onPress={openMenu} />;
}
