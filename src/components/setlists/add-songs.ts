import { calculateTotals, formatTotals, type SetlistSection } from '@/lib/setlists/setlist';
import { formatCount } from '@/lib/text';
import type { ServiceContext } from '@/services/context';
import { addSongsToSection, type SectionReference } from '@/services/setlists/edit-setlist';
import { showUndoToast } from '@/state/setlists';

import { playSuccessHaptic } from '../haptics';
import { showMenu } from '../overlays/prompts';

/** Asks only when there is more than one section. */
export async function chooseSection(
  title: string,
  sections: SetlistSection[],
): Promise<SetlistSection | null> {
  if (sections.length <= 1) return sections[0] ?? null;
  const options = sections.map((section) => ({
    value: section,
    label: section.name,
    description: formatTotals(calculateTotals(section.entries)),
  }));
  return showMenu({ title, options });
}

export async function addSongsWithUndo(
  context: ServiceContext,
  section: SectionReference,
  songIds: string[],
  destinationName: string,
) {
  const change = await addSongsToSection(context, section, songIds);
  const subject = songIds.length > 1 ? `${formatCount(songIds.length, 'song')} ` : '';
  playSuccessHaptic();
  showUndoToast(`Added ${subject}to ${destinationName}`, change);
}
