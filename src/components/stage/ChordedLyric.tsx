import { StyleSheet, View } from 'react-native';

import type { ChordWord } from '@/lib/stage/chord-sheet';
import { joinParts } from '@/lib/text';
import { spacing } from '@/theme';
import type { SheetTextStyles } from '@/theme/stage';

import { Row } from '../Flex';
import { Text } from '../Text';

/** Unlike a plain space, it is measured at the end of a text, and gives an empty text its height. */
const NO_BREAK_SPACE = '\u00a0';

interface ChordedLyricProps {
  words: ChordWord[];
  text: string;
  textStyles: SheetTextStyles;
}

/** One line of lyrics under its chords. A screen reader reads the whole line, then the chords. */
export function ChordedLyric({ words, text, textStyles }: ChordedLyricProps) {
  const chords = joinParts(
    words.flat().map(({ chord }) => chord),
    ', ',
  );
  return (
    <Row isWrapping align="flex-end" accessible role="group" aria-label={`${text}. Chords: ${chords}`}>
      {words.map((segments, wordIndex) => (
        <Row key={wordIndex} isWrapping align="flex-end" style={styles.bounded}>
          {segments.map((segment, segmentIndex) => (
            <View key={segmentIndex} style={styles.bounded}>
              {segment.chord !== '' && (
                <Text color="song" style={[textStyles.chord, styles.chord]}>
                  {segment.chord}
                </Text>
              )}
              <Text style={textStyles.lyric}>{segment.text.replace(/ $|^$/, NO_BREAK_SPACE)}</Text>
            </View>
          ))}
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bounded: { maxWidth: '100%' },
  chord: { paddingRight: spacing.sm },
});
