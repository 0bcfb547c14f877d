import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { listOptions } from '@/components/options';
import { showActionMenu } from '@/components/overlays/prompts';
import { Screen } from '@/components/screen/Screen';
import { TabHeader } from '@/components/screen/TabHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { listNewSetlistActions } from '@/components/setlists/new-setlist';
import { SelectionHeader } from '@/components/setlists/SelectionHeader';
import { SetlistList } from '@/components/setlists/SetlistList';
import { SongList } from '@/components/songs/SongList';
import { SongSelectionButtons } from '@/components/songs/SongSelectionButtons';
import { useAction } from '@/state/actions';
import { openSongForm } from '@/state/songs';
import { spacing } from '@/theme';

const VIEW_LABELS = { setlists: 'Setlists', songs: 'Songs' };

export default function SetlistsScreen() {
  const view = useLocalSearchParams<{ view?: string }>().view === 'songs' ? 'songs' : 'setlists';
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const [openAddMenu] = useAction((context) =>
    showActionMenu('Add', [
      ...listNewSetlistActions(context),
      {
        label: 'New song',
        description: 'A song, bit or track',
        icon: 'music',
        color: 'person',
        onSelect: openSongForm,
      },
    ]),
  );

  function stopSelecting() {
    setSelectedIds(null);
  }

  return (
    <Screen
      header={
        selectedIds ? (
          <SelectionHeader selectedCount={selectedIds.length} onClose={stopSelecting} />
        ) : (
          <TabHeader title="Setlists" addLabel="Add setlist or song" onAdd={openAddMenu} />
        )
      }
      footer={selectedIds && <SongSelectionButtons songIds={selectedIds} onDone={stopSelecting} />}
    >
      <View style={styles.viewSwitch}>
        <SegmentedControl
          label="View"
          options={listOptions(VIEW_LABELS)}
          value={view}
          onChange={(nextView) => {
            stopSelecting();
            router.setParams({ view: nextView });
          }}
        />
      </View>
      {view === 'songs' ? <SongList selectedIds={selectedIds} onSelect={setSelectedIds} /> : <SetlistList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewSwitch: { paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
});
