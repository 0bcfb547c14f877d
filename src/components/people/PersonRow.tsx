import type { Person } from '@/lib/person';

import { Avatar } from '../Avatar';
import { ListRow } from '../ListRow';

interface PersonRowProps {
  person: Person;
  onPress: () => void;
}

export function PersonRow({ person, onPress }: PersonRowProps) {
  return (
    <ListRow
      leading={<Avatar name={person.name} />}
      title={person.name}
      subtitle={person.isArchived ? 'Archived' : person.phone || person.email}
      onPress={onPress}
    />
  );
}
