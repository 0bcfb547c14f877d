import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { resolveStageIndex, type StageEntry, type StagePosition } from '@/lib/stage/stage';
import { joinParts } from '@/lib/text';
import { saveLastStageEntry } from '@/services/stage/stage';
import { useServiceContext } from '@/state/service-context';
import { useSetting } from '@/state/settings';
import { hideToast, showToast, useToastStore } from '@/state/toast';

import { Column } from '../Flex';
import { playSelectionHaptic } from '../haptics';
import { NextSongBar } from './NextSongBar';
import { StageControls } from './StageControls';
import { StageHeader } from './StageHeader';
import { StageSong } from './StageSong';
import { StageSongList } from './StageSongList';
import { SwipeArea } from './SwipeArea';
import { ToastHost } from '../overlays/ToastHost';
import { goBack } from '../screen/navigation';
import { useAndroidBack } from '../screen/use-android-back';
import { listSongCues } from '../songs/SongBadges';

const LEAVE_TOAST = { message: 'Go back again to leave stage mode' };

interface StagePlayerProps {
  entries: StageEntry[];
  initialEntryId?: string;
}

export function StagePlayer({ entries, initialEntryId }: StagePlayerProps) {
  const context = useServiceContext();
  const isAutoscrollOn = useSetting('isAutoscrollOn');
  const [position, setPosition] = useState<StagePosition>(() => {
    const index = resolveStageIndex(entries, { entryId: initialEntryId, index: 0 });
    return { entryId: entries[index]?.id, index };
  });
  const [isScrolling, setIsScrolling] = useState(isAutoscrollOn);
  const [isListOpen, setIsListOpen] = useState(false);
  const index = resolveStageIndex(entries, position);
  const entry = entries[index];
  const entryId = entry?.id;

  useEffect(() => {
    if (entryId) saveLastStageEntry(context, entryId).catch(console.warn);
  }, [context, entryId]);

  // With gesture navigation, a swipe that starts at the screen's edge is Back.
  useAndroidBack(() => {
    if (isListOpen) return setIsListOpen(false);
    if (useToastStore.getState().toast !== LEAVE_TOAST) return showToast(LEAVE_TOAST);
    hideToast();
    goBack();
  });

  function showSong(nextIndex: number) {
    const nextEntry = entries[nextIndex];
    setIsListOpen(false);
    if (!nextEntry || nextIndex === index) return;
    setPosition({ entryId: nextEntry.id, index: nextIndex });
    setIsScrolling(isAutoscrollOn);
    hideToast();
    playSelectionHaptic();
    const cues = listSongCues(nextEntry.song).map((cue) => cue.label);
    AccessibilityInfo.announceForAccessibility(joinParts([nextEntry.song.title, ...cues], ', '));
  }

  if (!entry) return null;
  return (
    <Column isFlexible onAccessibilityEscape={goBack}>
      <StageHeader
        sectionName={entry.sectionName}
        songNumber={index + 1}
        songCount={entries.length}
        isListOpen={isListOpen}
        onToggleList={() => setIsListOpen(!isListOpen)}
      />
      <Column isFlexible>
        <Column isFlexible aria-hidden={isListOpen} collapsable={false}>
          <SwipeArea onSwipe={(step) => showSong(index + step)}>
            <StageSong
              key={entry.id}
              song={entry.song}
              isScrolling={isScrolling && !isListOpen}
              onScrollingChange={setIsScrolling}
            />
            <ToastHost />
          </SwipeArea>
          <StageControls
            hasLyrics={entry.song.lyrics !== ''}
            isScrolling={isScrolling}
            onScrollingChange={setIsScrolling}
          >
            <NextSongBar
              nextEntry={entries[index + 1]}
              hasPrevious={index > 0}
              onStep={(step) => showSong(index + step)}
            />
          </StageControls>
        </Column>
        {isListOpen && <StageSongList entries={entries} currentIndex={index} onChoose={showSong} />}
      </Column>
    </Column>
  );
}
