import type { Planner } from './planner';
import { getVenueKey, type Workspace } from './workspace';
import type { Contact } from '../../contact';
import { notesField } from '../../fields';
import { joinParts, normalizeText } from '../../text';
import { applyVenueInput, buildVenue, getTown, type Venue } from '../../venue';
import type { RowStatus } from '../preview';
import type { VenueRow } from '../rows/venue-row';

/** Tells two venues of one name apart: by house number where both have one, else by town. */
function areAddressesCompatible(first: string, second: string): boolean {
  if (first === '' || second === '' || first === second) return true;
  const [firstNumber, secondNumber] = [parseInt(first, 10), parseInt(second, 10)];
  if (firstNumber && secondNumber) return firstNumber === secondNumber;
  return (
    normalizeText(first).includes(normalizeText(getTown(second))) ||
    normalizeText(second).includes(normalizeText(getTown(first)))
  );
}

export function findOrAddVenue(
  workspace: Workspace,
  name: string,
  address: string,
): { venue: Venue; isNew: boolean } {
  const key = getVenueKey(name);
  const namesakes = workspace.venuesByKey.get(key) ?? [];
  const knownVenue =
    namesakes.find((other) => other.address === address) ??
    namesakes.find((other) => areAddressesCompatible(other.address, address));
  if (knownVenue) return { venue: knownVenue, isNew: false };

  const venue = buildVenue(
    workspace.createId(),
    { name, address, status: 'potential', isOutdoor: false, typicalPayCents: null, notes: '' },
    workspace.nowMs,
  );
  workspace.venuesByKey.set(key, [...namesakes, venue]);
  return { venue: workspace.venueLog.addRecord(venue), isNew: true };
}

/** Fills what `venue` lacks from `row`, and overwrites nothing. */
function mergeVenue(venue: Venue, row: VenueRow): Venue {
  const joinedNotes = joinParts([venue.notes, row.notes], '\n');
  const hasNewNotes = !venue.notes.includes(row.notes) && notesField.safeParse(joinedNotes).success;
  return {
    ...applyVenueInput(venue, {
      name: venue.name,
      address: venue.address || row.address,
      status: venue.status === 'potential' ? row.status : venue.status,
      isOutdoor: venue.isOutdoor || row.isOutdoor,
      typicalPayCents: venue.typicalPayCents ?? row.typicalPayCents,
      notes: hasNewNotes ? joinedNotes : venue.notes,
    }),
    lastOutreachDate: venue.lastOutreachDate ?? row.lastOutreachDate,
  };
}

function getContactKey({ venueId, name, phone, email }: Omit<Contact, 'id'>): string {
  return [venueId, normalizeText(name), phone.replace(/\D/g, ''), email.toLowerCase()].join('\n');
}

/** Several rows for one venue add it once, with the contact of each. */
export function createVenuePlanner(workspace: Workspace): Planner<VenueRow> {
  const contactKeys = new Set(workspace.existing.contacts.map(getContactKey));

  function addContact(contact: Omit<Contact, 'id'>): boolean {
    const key = getContactKey(contact);
    if (contactKeys.has(key)) return false;
    contactKeys.add(key);
    workspace.contacts.push({ ...contact, id: workspace.createId() });
    return true;
  }

  function applyRow(row: VenueRow): RowStatus {
    const { venue, isNew } = findOrAddVenue(workspace, row.name, row.address);
    const isEdited = workspace.venueLog.editRecord(venue, mergeVenue(venue, row));
    const hasNewContact = row.contact !== null && addContact({ ...row.contact, venueId: venue.id });
    if (isNew || hasNewContact) return 'added';
    return isEdited ? 'updated' : 'duplicate';
  }
  return {
    planRow: (row) => ({
      status: applyRow(row),
      title: row.name,
      detail: joinParts([getTown(row.address), row.contact?.name]),
    }),
  };
}
