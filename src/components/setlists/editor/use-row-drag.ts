import { useRef, useState } from 'react';
import type { View } from 'react-native';
import type Animated from 'react-native-reanimated';
import { type AnimatedRef, useSharedValue } from 'react-native-reanimated';
import type {
  ActiveItemDroppedParams,
  DragMoveParams,
  DragStartParams,
  SortableGridDragEndParams,
} from 'react-native-sortables';

import { applyDrop, buildEditorRows, type EditorRow } from '@/lib/setlists/editor-rows';
import { hasSameOrder } from '@/lib/setlists/section-edits';
import type { Setlist } from '@/lib/setlists/setlist';
import { useAction } from '@/state/actions';
import { sizes } from '@/theme';

import { moveRowWithUndo } from './move-row';
import { playSelectionHaptic } from '../../haptics';

interface Drag {
  /** The drag's rows are displayed until this setlist is reloaded. */
  setlist: Setlist;
  rows: EditorRow[];
  /** Keeps the scroll offset valid while a dragged section's entries are left out. */
  minHeight?: number;
}

/** Turns the grid's drag events into one saved move, and returns the rows to display meanwhile. */
export function useRowDrag(setlist: Setlist, rowLimit: number, scrollRef: AnimatedRef<Animated.ScrollView>) {
  const [lastDrag, setLastDrag] = useState<Drag | null>(null);
  const listRef = useRef<View>(null);
  const isDropOutsideRef = useRef(false);
  const touchY = useSharedValue(NaN);
  const drag = lastDrag?.setlist === setlist ? lastDrag : null;

  function isTouchOutsideList(): boolean {
    const list = listRef.current?.getBoundingClientRect();
    const viewport = scrollRef.current?.getNativeScrollRef()?.getBoundingClientRect();
    if (!list || !viewport) return true;
    const top = Math.max(list.top, viewport.top) - sizes.touchTarget;
    return touchY.get() < top || touchY.get() > list.bottom + sizes.touchTarget;
  }

  function handleDragStart({ key }: DragStartParams) {
    playSelectionHaptic();
    const minHeight = listRef.current?.getBoundingClientRect().height;
    setLastDrag({ setlist, rows: buildEditorRows(setlist.sections, key), minHeight });
  }

  function handleDragMove({ touchData }: DragMoveParams) {
    'worklet';
    touchY.set(touchData.absoluteY);
  }

  /** The grid reorders only when its data changes, so a rejected drop has to pass through the dropped order. */
  function handleDragEnd({ data }: SortableGridDragEndParams<EditorRow>) {
    isDropOutsideRef.current = isTouchOutsideList();
    setLastDrag({ setlist, rows: data, minHeight: drag?.minHeight });
  }

  const [handleDrop] = useAction(async (context, { key, indexToKey }: ActiveItemDroppedParams) => {
    const isUnchanged = hasSameOrder(setlist.sections, applyDrop(setlist.sections, key, indexToKey));
    if (isDropOutsideRef.current || isUnchanged) return setLastDrag(null);
    await moveRowWithUndo(context, setlist, key, (sections) => applyDrop(sections, key, indexToKey)).catch(
      (error) => {
        setLastDrag(null);
        throw error;
      },
    );
  });

  return {
    rows: (drag?.rows ?? buildEditorRows(setlist.sections)).slice(0, rowLimit),
    listProps: { ref: listRef, style: { minHeight: drag?.minHeight, zIndex: 1 } },
    dragHandlers: {
      onDragStart: handleDragStart,
      onDragMove: handleDragMove,
      onDragEnd: handleDragEnd,
      onActiveItemDropped: handleDrop,
    },
  };
}
