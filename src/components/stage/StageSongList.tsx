import { useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';

import type { StageEntry } from '@/lib/stage/stage';
import { joinParts } from '@/lib/text';
import { colors, sizes, spacing } from '@/theme';

import { Column } from '../Flex';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** The number of songs displayed above the current one when the list opens. */
const LEADING_SONG_COUNT = 2;

interface StageSongListProps {
  entries: StageEntry[];
  currentIndex: number;
  onChoose: (index: number) => void;
}

/** The whole setlist in large type. It covers the song, which keeps its scroll offset. */
export function StageSongList({ entries, currentIndex, onChoose }: StageSongListProps) {
  const scrollRef = useRef<ScrollView>(null);

  function scrollToEntry({ nativeEvent: { layout } }: LayoutChangeEvent) {
    scrollRef.current?.scrollTo({
      y: Math.max(0, layout.y - LEADING_SONG_COUNT * sizes.button),
      animated: false,
    });
  }

  function renderEntry({ id, song, sectionName, isFirstInSection }: StageEntry, index: number) {
    const isCurrent = index === currentIndex;
    return (
      <View key={id} onLayout={isCurrent ? scrollToEntry : undefined}>
        {isFirstInSection && (
          <Text variant="label" color="date" role="heading" style={styles.sectionName}>
            {sectionName}
          </Text>
        )}
        <Touchable
          aria-label={joinParts(
            [song.title, song.key && `key of ${song.key}`, isCurrent && 'current song'],
            ', ',
          )}
          onPress={() => onChoose(index)}
          style={styles.row}
        >
          <Column style={styles.number}>
            {isCurrent ? <Icon name="play" color="accent" /> : <Text color="textSecondary">{index + 1}</Text>}
          </Column>
          <Text
            variant="subtitle"
            color={isCurrent ? 'accent' : undefined}
            numberOfLines={2}
            style={styles.title}
          >
            {song.title}
          </Text>
          <Text variant="heading" color="song">
            {song.key}
          </Text>
        </Touchable>
      </View>
    );
  }

  return (
    <Column style={[StyleSheet.absoluteFill, styles.overlay]}>
      <ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
        {entries.map(renderEntry)}
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  overlay: { backgroundColor: colors.stageBackground },
  content: { paddingHorizontal: spacing.screen, paddingBottom: spacing.screen },
  sectionName: { paddingTop: spacing.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingVertical: spacing.sm,
  },
  number: { minWidth: 26 },
  title: { flex: 1 },
});
