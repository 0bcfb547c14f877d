import type { SetlistSection } from '@/lib/setlists/setlist';

import { Chip } from '../../Chip';
import { ChipScroller } from '../../ChipScroller';
import { Row } from '../../Flex';
import { Text } from '../../Text';

interface SectionChipsProps {
  sections: SetlistSection[];
  selectedId: string;
  onSelect: (sectionId: string) => void;
}

/** Chooses the section that receives added songs. */
export function SectionChips({ sections, selectedId, onSelect }: SectionChipsProps) {
  if (sections.length < 2) return null;
  return (
    <ChipScroller>
      <Row>
        <Text variant="label">Add to</Text>
      </Row>
      {sections.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          color="song"
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ChipScroller>
  );
}
