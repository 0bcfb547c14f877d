import { describeUserShare } from '@/lib/band';
import { formatList, joinParts } from '@/lib/text';
import { openBandForm, useBands } from '@/state/people';

import { ListRow } from '../ListRow';
import { QueryContent } from '../QueryContent';
import { RowGroup } from '../RowGroup';
import { SectionHeader } from '../SectionHeader';

export function BandList() {
  return (
    <>
      <SectionHeader
        title="Bands"
        action={{ label: 'Add', accessibilityLabel: 'Add band', onPress: openBandForm }}
      />
      <QueryContent query={useBands()}>
        {(bands) => (
          <RowGroup>
            {bands.map((band) => (
              <ListRow
                key={band.id}
                icon="users"
                iconColor="person"
                title={band.name}
                subtitle={joinParts([
                  `You keep ${describeUserShare(band)}`,
                  formatList(band.members.map((member) => member.personName)),
                ])}
                onPress={() => openBandForm(band.id)}
              />
            ))}
            {bands.length === 0 && (
              <ListRow
                icon="users"
                iconColor="person"
                title="Save a regular lineup"
                subtitle="Its split fills in on every gig you book"
                onPress={openBandForm}
              />
            )}
          </RowGroup>
        )}
      </QueryContent>
    </>
  );
}
