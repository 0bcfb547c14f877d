import { StyleSheet } from 'react-native';

import type { StageEntry } from '@/lib/stage/stage';
import { joinParts } from '@/lib/text';
import { spacing } from '@/theme';

import { Badge } from '../Badge';
import { Column, Row } from '../Flex';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface NextSongBarProps {
  /** Undefined at the last song, where a tap does nothing. */
  nextEntry: StageEntry | undefined;
  hasPrevious: boolean;
  onStep: (step: -1 | 1) => void;
}

export function NextSongBar({ nextEntry, hasPrevious, onStep }: NextSongBarProps) {
  return (
    <Row gap="md">
      <IconButton
        icon="chevrons-left"
        label="Previous song"
        isDisabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      {nextEntry ? (
        <Touchable
          aria-label={`Next song: ${nextEntry.song.title}`}
          onPress={() => onStep(1)}
          style={styles.next}
        >
          <Column isFlexible>
            <Text variant="label" color={nextEntry.isFirstInSection ? 'date' : undefined} numberOfLines={1}>
              {joinParts([
                'Next',
                nextEntry.isFirstInSection && nextEntry.sectionName,
                nextEntry.song.tuning,
              ])}
            </Text>
            <Text variant="heading" numberOfLines={1}>
              {nextEntry.song.title}
            </Text>
          </Column>
          {nextEntry.song.key !== '' && <Badge label={nextEntry.song.key} color="song" />}
          <Icon name="chevrons-right" size={24} />
        </Touchable>
      ) : (
        <Row accessible style={styles.next}>
          <Column isFlexible>
            <Text variant="label" color="date">
              Last song
            </Text>
            <Text variant="heading" color="textSecondary">
              End of the setlist
            </Text>
          </Column>
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  next: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 72 },
});
