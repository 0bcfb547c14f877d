import { StyleSheet } from 'react-native';

import { formatDuration } from '@/lib/songs/duration';
import type { SongSummary } from '@/lib/songs/song';
import { joinParts } from '@/lib/text';
import { type ColorName, spacing } from '@/theme';

import { Badge } from '../Badge';
import { Column } from '../Flex';
import { playSelectionHaptic } from '../haptics';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export const SONG_ROW_MIN_HEIGHT = 56;
export const IN_SETLIST_STATUS = { label: 'In this setlist', color: 'date' } as const;

interface SongRowProps {
  song: SongSummary;
  /** Displayed before the artist. */
  status?: { label: string; color: ColorName };
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  icon?: IconName;
  accessibilityHint?: string;
  onPress: () => void;
  onLongPress?: () => void;
}

export function SongRow({ song, status, isChecked, icon, onPress, ...touchableProps }: SongRowProps) {
  const isCheckbox = isChecked !== undefined;
  const duration = song.durationSeconds === null ? '' : formatDuration(song.durationSeconds);

  function handlePress() {
    if (isCheckbox) playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isChecked}
      aria-label={joinParts(
        [song.title, song.artist, song.key && `key of ${song.key}`, duration, status?.label],
        ', ',
      )}
      onPress={handlePress}
      style={styles.row}
      {...touchableProps}
    >
      {icon && (
        <Column style={styles.leading}>
          <Icon name={icon} color="accent" />
        </Column>
      )}
      {isCheckbox && (
        <Column style={styles.leading}>
          <Icon name={isChecked ? 'check-circle' : 'circle'} color={isChecked ? 'income' : 'textSecondary'} />
        </Column>
      )}
      <Column isFlexible>
        <Text variant="bodyStrong" numberOfLines={2}>
          {song.title}
        </Text>
        {(song.artist !== '' || status) && (
          <Text variant="caption" numberOfLines={1}>
            {status && (
              <Text variant="captionStrong" color={status.color}>
                {status.label}
              </Text>
            )}
            {status && song.artist ? ` · ${song.artist}` : song.artist}
          </Text>
        )}
      </Column>
      {song.key !== '' && <Badge label={song.key} color="song" />}
      {(duration !== '' || song.key !== '') && (
        <Text variant="caption" style={styles.duration}>
          {duration}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: SONG_ROW_MIN_HEIGHT,
    paddingVertical: spacing.sm,
  },
  leading: { paddingRight: spacing.xs },
  duration: { minWidth: 32, textAlign: 'right' },
});
