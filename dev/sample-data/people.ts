import { upsertBand } from '@/db/bands';
import { upsertPeople } from '@/db/people';
import type { Band } from '@/lib/band';
import { splitIntoChunks } from '@/lib/collections';

import type { Generation } from './generation';
import { getPersonDetails } from './names';

const BAND_NAMES = ['The Night Owls', 'Sunday Trio', 'Porch Light'];

/** Generates the people, and groups all but two subs into bands. */
export async function generateBands({ db, size, adjustName }: Generation): Promise<Band[]> {
  const people = Array.from({ length: size.personCount }, (_, index) => {
    const details = getPersonDetails(index);
    return { ...details, name: adjustName(details.name), id: `person-${index}`, isArchived: false };
  });
  const bands = splitIntoChunks(people.slice(0, -2), 2).map((members, index) => ({
    id: `band-${index}`,
    name: adjustName(BAND_NAMES[index] ?? `${members[0]?.name} Trio`),
    isSplitEvenly: index % 3 === 1,
    members: members.map((person) => ({
      personId: person.id,
      personName: person.name,
      shareBasisPoints: 4_000 / members.length,
    })),
  }));

  await upsertPeople(db, people);
  for (const band of bands) await upsertBand(db, band);
  return bands;
}
