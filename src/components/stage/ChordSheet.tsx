import { useState } from 'react';
import { View } from 'react-native';

import type { SheetLine } from '@/lib/stage/chord-sheet';
import { fitFixedWidthText, getSheetTextStyles } from '@/theme/stage';

import { Text } from '../Text';
import { ChordedLyric } from './ChordedLyric';

/** The gap between lines, which tells a new line from one that wrapped, as a fraction of the font size. */
const LINE_GAP_RATIO = 0.35;

interface ChordSheetProps {
  lines: SheetLine[];
  textSize: number;
}

export function ChordSheet({ lines, textSize }: ChordSheetProps) {
  const [width, setWidth] = useState(Infinity);
  const textStyles = getSheetTextStyles(textSize);
  const lineGap = textStyles.lyric.fontSize * LINE_GAP_RATIO;

  function renderLine(line: SheetLine, index: number) {
    switch (line.kind) {
      case 'blank':
        return <View key={index} style={{ height: 2 * lineGap }} />;
      case 'heading':
        return (
          <Text key={index} variant="label" color="date" style={textStyles.heading}>
            {line.text}
          </Text>
        );
      case 'chords':
        return (
          <Text key={index} color="song" style={textStyles.chord}>
            {line.text.trim()}
          </Text>
        );
      case 'lyric':
        return (
          <Text key={index} style={textStyles.lyric}>
            {line.text}
          </Text>
        );
      case 'chordedLyric':
        return <ChordedLyric key={index} words={line.words} text={line.text} textStyles={textStyles} />;
      case 'tablature': {
        const columnCount = Math.max(...line.text.split('\n').map((row) => row.length));
        return (
          <Text
            key={index}
            allowFontScaling={false}
            style={fitFixedWidthText(columnCount, width, textStyles.chord.fontSize)}
          >
            {line.text}
          </Text>
        );
      }
    }
  }

  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || Infinity)}
      style={{ gap: lineGap }}
    >
      {lines.map(renderLine)}
    </View>
  );
}
