import { router } from 'expo-router';

import { describeDeletionImpact } from '@/lib/deletion-impact';
import { formatCount } from '@/lib/text';
import type { Venue } from '@/lib/venue';
import type { ServiceContext } from '@/services/context';
import { deleteVenue, getVenueDeletionImpact, setVenueArchived } from '@/services/venues';
import { useAction } from '@/state/actions';
import { showToast } from '@/state/toast';

import { IconButton } from '../IconButton';
import { showActionMenu, showConfirmation } from '../overlays/prompts';
import { goBack } from '../screen/navigation';

const ARCHIVE_DESCRIPTION = 'Hides the venue and keeps your books';

async function changeArchived(context: ServiceContext, venue: Venue, isArchived: boolean) {
  await setVenueArchived(context, venue.id, isArchived);
  if (isArchived) goBack();
  showToast({
    message: isArchived ? 'Venue archived' : 'Venue is back in your list',
    undoChange: () => setVenueArchived(context, venue.id, !isArchived),
  });
}

async function confirmDeletion(context: ServiceContext, venue: Venue, message: string) {
  if (
    !(await showConfirmation({
      title: `Delete ${venue.name}?`,
      message,
      confirmLabel: 'Delete venue',
      isDestructive: true,
    }))
  )
    return;
  await deleteVenue(context, venue.id);
  goBack();
  showToast({ message: 'Venue deleted' });
}

/** Offers to archive first when the venue has bookings. */
async function startDeletion(context: ServiceContext, venue: Venue) {
  const impact = await getVenueDeletionImpact(context, venue.id);
  if (impact.bookingCount === 0)
    return confirmDeletion(context, venue, 'Its contacts and outreach history go with it.');

  await showActionMenu(`This venue has ${formatCount(impact.bookingCount, 'gig')}`, [
    !venue.isArchived && {
      label: 'Archive instead',
      description: ARCHIVE_DESCRIPTION,
      icon: 'archive',
      color: 'date',
      onSelect: () => changeArchived(context, venue, true),
    },
    {
      label: 'Delete venue and gigs',
      icon: 'trash-2',
      color: 'expense',
      onSelect: () => confirmDeletion(context, venue, describeDeletionImpact(impact)),
    },
  ]);
}

interface VenueMenuButtonProps {
  venue: Venue;
}

export function VenueMenuButton({ venue }: VenueMenuButtonProps) {
  const [openMenu] = useAction((context) =>
    showActionMenu(venue.name, [
      {
        label: 'Edit',
        icon: 'edit-2',
        onSelect: () => router.push({ pathname: '/venues/form', params: { id: venue.id } }),
      },
      venue.isArchived
        ? {
            label: 'Unarchive',
            icon: 'archive',
            color: 'date',
            onSelect: () => changeArchived(context, venue, false),
          }
        : {
            label: 'Archive',
            description: ARCHIVE_DESCRIPTION,
            icon: 'archive',
            color: 'date',
            onSelect: () => changeArchived(context, venue, true),
          },
      { label: 'Delete', icon: 'trash-2', color: 'expense', onSelect: () => startDeletion(context, venue) },
    ]),
  );
  return <IconButton icon="more-horizontal" label="More" onPress={openMenu} />;
}
