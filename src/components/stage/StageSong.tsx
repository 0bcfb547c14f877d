import { Pressable, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import type { Song } from '@/lib/songs/song';
import { parseChordSheet } from '@/lib/stage/chord-sheet';
import { getScrollPointsPerSecond } from '@/lib/stage/stage';
import { useSetting } from '@/state/settings';
import { getTint, radii, spacing } from '@/theme';
import { getSheetTextStyles } from '@/theme/stage';

import { Row } from '../Flex';
import { listSongCues } from '../songs/SongBadges';
import { Text } from '../Text';
import { ChordSheet } from './ChordSheet';
import { useAutoscroll } from './use-autoscroll';

/** Longer titles take a smaller size. */
const MAX_FULL_SIZE_LENGTH = 32;

interface StageSongProps {
  song: Song;
  isScrolling: boolean;
  onScrollingChange: (isScrolling: boolean) => void;
}

/** A song without lyrics is a centered title card. */
export function StageSong({ song, isScrolling, onScrollingChange }: StageSongProps) {
  const textSize = useSetting('stageTextSize');
  const lines = parseChordSheet(song.lyrics);
  const isTitleCard = lines.length === 0;
  const { scrollViewProps, pressProps } = useAutoscroll({
    isRunning: isScrolling,
    pointsPerSecond: getScrollPointsPerSecond(
      useSetting('autoscrollSpeed'),
      getSheetTextStyles(textSize).lyric.lineHeight,
    ),
    onEndReached: () => onScrollingChange(false),
  });

  return (
    <Animated.ScrollView
      {...scrollViewProps}
      indicatorStyle="white"
      contentContainerStyle={styles.scrollContent}
    >
      <Pressable
        {...pressProps}
        accessible={false}
        onPress={() => onScrollingChange(!isScrolling)}
        style={[styles.page, isTitleCard && styles.titleCard]}
      >
        <Text
          variant={song.title.length > MAX_FULL_SIZE_LENGTH ? 'subtitle' : 'figure'}
          role="heading"
          style={isTitleCard && styles.centered}
        >
          {song.title}
        </Text>
        <Row isWrapping gap="sm" justify={isTitleCard ? 'center' : undefined}>
          {listSongCues(song).map(({ label, color }) => (
            <Row key={color} style={[styles.cue, getTint(color)]}>
              <Text variant={isTitleCard ? 'subtitle' : 'cardTitle'} color={color} style={styles.cueLabel}>
                {label}
              </Text>
            </Row>
          ))}
        </Row>
        {song.notes !== '' && (
          <Text
            color="textSecondary"
            style={[getSheetTextStyles(textSize).chord, isTitleCard && styles.centered]}
          >
            {song.notes}
          </Text>
        )}
        {!isTitleCard && <ChordSheet lines={lines} textSize={textSize} />}
      </Pressable>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  page: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.screen, paddingBottom: 2 * spacing.xl },
  titleCard: { justifyContent: 'center', gap: spacing.screen },
  centered: { textAlign: 'center' },
  cue: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  cueLabel: { flexShrink: 1 },
});
