import { Text as NativeText, StyleSheet } from 'react-native';

import { splitByMatches } from '@/lib/search/highlight';
import type { SearchTerm } from '@/lib/search/terms';
import { colors, fontFamilies, getTint } from '@/theme';

import { Text, type TextProps } from '../Text';

interface HighlightedTextProps extends TextProps {
  text: string;
  terms: SearchTerm[];
}

export function HighlightedText({ text, terms, ...textProps }: HighlightedTextProps) {
  return (
    <Text {...textProps}>
      {splitByMatches(text, terms).map((segment, index) => (
        <NativeText key={index} style={segment.isMatch && styles.match}>
          {segment.text}
        </NativeText>
      ))}
    </Text>
  );
}

const styles = StyleSheet.create({
  match: {
    color: colors.date,
    backgroundColor: getTint('date').backgroundColor,
    fontFamily: fontFamilies.semibold,
  },
});
