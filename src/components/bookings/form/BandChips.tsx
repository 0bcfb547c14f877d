import { useState } from 'react';

import type { Band } from '@/lib/band';
import { openNewBandForm, useBands } from '@/state/people';

import { Chip } from '../../Chip';
import { ChipScroller } from '../../ChipScroller';

interface BandChipsProps {
  bandId: string | null;
  /** Receives null when the selected band is tapped again. */
  onChoose: (band: Band | null) => void;
}

export function BandChips({ bandId, onChoose }: BandChipsProps) {
  const { data: bands = [] } = useBands();
  // The band that the form opened with comes first, so that it is in view. A tap moves no chip.
  const [initialBandId] = useState(bandId);
  const orderedBands = [
    ...bands.filter((band) => band.id === initialBandId),
    ...bands.filter((band) => band.id !== initialBandId),
  ];
  return (
    <ChipScroller>
      {orderedBands.map((band) => {
        const isSelected = band.id === bandId;
        return (
          <Chip
            key={band.id}
            label={band.name}
            color="person"
            icon={isSelected ? 'check' : undefined}
            isSelected={isSelected}
            onPress={() => onChoose(isSelected ? null : band)}
          />
        );
      })}
      <Chip label="New band" icon="plus" onPress={() => openNewBandForm(onChoose)} />
    </ChipScroller>
  );
}
