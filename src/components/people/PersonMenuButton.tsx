import { router } from 'expo-router';

import { formatList, joinParts } from '@/lib/text';
import type { ServiceContext } from '@/services/context';
import { editPerson, type PersonDetail, removePerson } from '@/services/people';
import { useAction } from '@/state/actions';
import { showToast } from '@/state/toast';

import { IconButton } from '../IconButton';
import { showActionMenu, showConfirmation } from '../overlays/prompts';
import { goBack } from '../screen/navigation';

async function confirmRemoval(context: ServiceContext, person: PersonDetail, verb: string) {
  const message = joinParts(
    [
      person.cutCount > 0
        ? 'Their cuts and payments stay in your books.'
        : 'Their details are removed for good.',
      person.bandNames.length > 0 && `They leave ${formatList(person.bandNames)}.`,
    ],
    ' ',
  );
  if (
    !(await showConfirmation({
      title: `${verb} ${person.name}?`,
      message,
      confirmLabel: verb,
      isDestructive: true,
    }))
  )
    return;
  const outcome = await removePerson(context, person.id);
  goBack();
  showToast({ message: `${person.name} ${outcome}` });
}

interface PersonMenuButtonProps {
  person: PersonDetail;
}

export function PersonMenuButton({ person }: PersonMenuButtonProps) {
  const removal =
    person.cutCount > 0
      ? ({ label: 'Archive', icon: 'archive' } as const)
      : ({ label: 'Delete', icon: 'trash-2' } as const);
  const [openMenu] = useAction((context) =>
    showActionMenu(person.name, [
      {
        label: 'Edit',
        icon: 'edit-2',
        onSelect: () => router.push({ pathname: '/people/form', params: { id: person.id } }),
      },
      person.isArchived
        ? {
            label: 'Unarchive',
            icon: 'archive',
            color: 'date',
            onSelect: () => editPerson(context, person.id, { isArchived: false }),
          }
        : { ...removal, color: 'expense', onSelect: () => confirmRemoval(context, person, removal.label) },
    ]),
  );
  return <IconButton icon="more-horizontal" label="More" onPress={openMenu} />;
}
