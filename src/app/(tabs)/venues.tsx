import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { VenueMap } from '@/components/map/VenueMap';
import { listOptions } from '@/components/options';
import { Screen } from '@/components/screen/Screen';
import { TabHeader } from '@/components/screen/TabHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { VenueList } from '@/components/venues/VenueList';
import { useAction } from '@/state/actions';
import { openFormWithinLimit } from '@/state/tier';
import { spacing } from '@/theme';

const VIEW_LABELS = { list: 'List', map: 'Map' };

export default function VenuesScreen() {
  const [view, setView] = useState<keyof typeof VIEW_LABELS>('list');
  const [addVenue] = useAction((context) => openFormWithinLimit(context, 'venues', '/venues/form'));

  return (
    <Screen header={<TabHeader title="Venues" addLabel="Add venue" onAdd={addVenue} />}>
      <View style={styles.viewSwitch}>
        <SegmentedControl label="View" options={listOptions(VIEW_LABELS)} value={view} onChange={setView} />
      </View>
      {view === 'list' ? <VenueList onAddVenue={addVenue} /> : <VenueMap onAddVenue={addVenue} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewSwitch: { paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
});
