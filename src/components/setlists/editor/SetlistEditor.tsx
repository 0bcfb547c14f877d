import { useState } from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { getEntries, type Setlist } from '@/lib/setlists/setlist';
import { useAction } from '@/state/actions';
import { spacing } from '@/theme';

import { Button } from '../../Button';
import { Column } from '../../Flex';
import { Screen } from '../../screen/Screen';
import { ScreenHeader } from '../../screen/ScreenHeader';
import { useBodyPadding } from '../../screen/use-body-padding';
import { SONG_ROW_MIN_HEIGHT } from '../../songs/SongRow';
import { TextButton } from '../../TextButton';
import { SelectionHeader } from '../SelectionHeader';
import { AddSongField } from './AddSongField';
import { EditorTitle } from './EditorTitle';
import { EntrySelectionButtons } from './EntrySelectionButtons';
import { showAddSectionMenu } from './section-menus';
import { SetlistBookings } from './SetlistBookings';
import { SetlistMenuButton } from './SetlistMenuButton';
import { SortableRows } from './SortableRows';

/** The sortable grid is not virtualized, so rows are mounted in batches as the user scrolls toward them. */
const ROW_BATCH_SIZE = 15;

function calculateRowLimit(scrollOffset: number, windowHeight: number): number {
  return (
    Math.ceil((scrollOffset + 1.5 * windowHeight) / SONG_ROW_MIN_HEIGHT / ROW_BATCH_SIZE) * ROW_BATCH_SIZE
  );
}

interface SetlistEditorProps {
  setlist: Setlist;
}

export function SetlistEditor({ setlist }: SetlistEditorProps) {
  const { height: windowHeight } = useWindowDimensions();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const [rowLimit, setRowLimit] = useState(calculateRowLimit(0, windowHeight));
  const [titleHeight, setTitleHeight] = useState(0);
  const [addSection] = useAction((context) => showAddSectionMenu(context, setlist));
  const entries = getEntries(setlist.sections);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const requiredLimit = calculateRowLimit(nativeEvent.contentOffset.y, windowHeight);
    if (requiredLimit > rowLimit) setRowLimit(requiredLimit);
  }

  function stopSelecting() {
    setSelectedIds(null);
  }

  return (
    <Screen
      header={
        selectedIds ? (
          <SelectionHeader selectedCount={selectedIds.length} onClose={stopSelecting}>
            <TextButton label="Select all" onPress={() => setSelectedIds(entries.map(({ id }) => id))} />
          </SelectionHeader>
        ) : (
          <ScreenHeader>
            <SetlistMenuButton setlist={setlist} onSelectSongs={() => setSelectedIds([])} />
          </ScreenHeader>
        )
      }
      footer={
        selectedIds && (
          <EntrySelectionButtons setlist={setlist} entryIds={selectedIds} onDone={stopSelecting} />
        )
      }
    >
      <Animated.ScrollView
        ref={scrollRef}
        onScroll={handleScroll}
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        // The minimum height lets the title scroll away, which makes room for suggestions above the keyboard.
        contentContainerStyle={[useBodyPadding(), { minHeight: windowHeight }]}
      >
        <EditorTitle
          setlist={setlist}
          onLayout={({ nativeEvent }) => setTitleHeight(nativeEvent.layout.height)}
        />
        <AddSongField setlist={setlist} onFocus={() => scrollRef.current?.scrollTo({ y: titleHeight })} />
        <SortableRows
          setlist={setlist}
          rowLimit={rowLimit}
          scrollRef={scrollRef}
          selectedIds={selectedIds}
          onSelect={setSelectedIds}
        />
        {!selectedIds && (
          <Column gap="md" style={styles.end}>
            <Button label="Add section" icon="plus" variant="secondary" onPress={addSection} />
            <SetlistBookings setlist={setlist} />
          </Column>
        )}
      </Animated.ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  end: { paddingTop: spacing.md },
});
