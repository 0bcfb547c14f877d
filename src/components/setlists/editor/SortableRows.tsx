import { View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { toggleItem } from '@/lib/collections';
import type { EditorRow } from '@/lib/setlists/editor-rows';
import type { Setlist, SetlistEntry, SetlistSection } from '@/lib/setlists/setlist';
import { setSectionCollapsed } from '@/services/setlists/edit-setlist';
import { useAction } from '@/state/actions';

import { DraggableRow } from './DraggableRow';
import { showEntryMenu } from './entry-menu';
import { showSectionMenu } from './section-menus';
import { SectionRow } from './SectionRow';
import { useRowDrag } from './use-row-drag';
import { playSelectionHaptic } from '../../haptics';
import { SongRow } from '../../songs/SongRow';

const DRAG_ANIMATION_MS = 150;

interface SortableRowsProps {
  setlist: Setlist;
  rowLimit: number;
  scrollRef: AnimatedRef<Animated.ScrollView>;
  /** Null while a tap opens an entry's menu. */
  selectedIds: string[] | null;
  onSelect: (entryIds: string[]) => void;
}

/** Section headers and entries share one flat list, so that an entry can be dragged between sections. */
export function SortableRows({ setlist, rowLimit, scrollRef, selectedIds, onSelect }: SortableRowsProps) {
  const { rows, listProps, dragHandlers } = useRowDrag(setlist, rowLimit, scrollRef);
  const [openEntryMenu] = useAction((context, entry: SetlistEntry) => showEntryMenu(context, setlist, entry));
  const [openSectionMenu] = useAction((context, section: SetlistSection) =>
    showSectionMenu(context, setlist, section),
  );
  const [toggleSection] = useAction((context, section: SetlistSection) =>
    setSectionCollapsed(context, section.id, !section.isCollapsed),
  );

  function toggleEntry(entry: SetlistEntry) {
    onSelect(toggleItem(selectedIds ?? [], entry.id));
  }

  function renderRow({ item: { section, entry, isLastInSection } }: { item: EditorRow }) {
    return (
      <DraggableRow
        name={entry?.song.title ?? section.name}
        isFirst={!entry}
        isLast={isLastInSection}
        hasHandle={!selectedIds}
      >
        {entry ? (
          <SongRow
            song={entry.song}
            isChecked={selectedIds?.includes(entry.id)}
            accessibilityHint={selectedIds ? undefined : 'Opens actions to move or remove it'}
            onPress={() => (selectedIds ? toggleEntry(entry) : openEntryMenu(entry))}
            onLongPress={() => toggleEntry(entry)}
          />
        ) : (
          <SectionRow
            section={section}
            onToggle={toggleSection}
            onOpenMenu={selectedIds ? undefined : openSectionMenu}
          />
        )}
      </DraggableRow>
    );
  }

  return (
    <View collapsable={false} {...listProps}>
      <Sortable.Grid
        data={rows}
        renderItem={renderRow}
        customHandle
        scrollableRef={scrollRef}
        overDrag="vertical"
        enableActiveItemSnap={false}
        dragActivationDelay={0}
        dragActivationFailOffset={Infinity}
        activationAnimationDuration={DRAG_ANIMATION_MS}
        dropAnimationDuration={DRAG_ANIMATION_MS}
        activeItemScale={1.02}
        inactiveItemOpacity={1}
        itemEntering={null}
        itemExiting={null}
        onOrderChange={playSelectionHaptic}
        {...dragHandlers}
      />
    </View>
  );
}
