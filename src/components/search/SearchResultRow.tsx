import { Keyboard, StyleSheet } from 'react-native';

import { formatShortDate } from '@/lib/date-format';
import type { Formatter } from '@/lib/formatter';
import { findExcerpt } from '@/lib/search/highlight';
import type { SearchResult } from '@/lib/search/results';
import type { SearchTerm } from '@/lib/search/terms';
import { joinParts } from '@/lib/text';
import { useFormatter, useToday } from '@/state/settings';
import { type ColorName, getAmountColor, spacing } from '@/theme';

import { Column } from '../Flex';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { SplitRow } from '../SplitRow';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { HighlightedText } from './HighlightedText';
import { RESULT_TYPES } from './result-types';

interface SearchResultRowProps {
  result: SearchResult;
  terms: SearchTerm[];
  onOpen: () => void;
}

function formatValue(result: SearchResult, formatter: Formatter): { text: string; color?: ColorName } | null {
  const { type, amountCents, distanceMiles } = result;
  if (distanceMiles !== undefined) return { text: formatter.formatDistance(distanceMiles) };
  if (amountCents === undefined) return null;
  if (type === 'booking' || type === 'invoice') return { text: formatter.formatAmount(amountCents) };
  return { text: formatter.formatSignedAmount(amountCents), color: getAmountColor(amountCents) };
}

export function SearchResultRow({ result, terms, onOpen }: SearchResultRowProps) {
  const today = useToday();
  const { icon, color, openRecord } = RESULT_TYPES[result.type];
  const value = formatValue(result, useFormatter());
  const subtitle = joinParts([result.date && formatShortDate(result.date, today), result.detail]);
  const excerpt = findExcerpt(`${result.title} ${result.detail}`, result.hiddenTexts ?? [], terms);

  function handlePress() {
    Keyboard.dismiss();
    onOpen();
    openRecord(result.parentId ?? result.id);
  }
  return (
    <Touchable
      aria-label={joinParts([result.title, subtitle, excerpt, value?.text], ', ')}
      onPress={handlePress}
      style={styles.row}
    >
      <IconTile icon={icon} color={color} />
      <Column isFlexible>
        <SplitRow
          end={
            value && (
              <Text variant="cardTitle" color={value.color}>
                {value.text}
              </Text>
            )
          }
        >
          <HighlightedText variant="bodyStrong" numberOfLines={2} text={result.title} terms={terms} />
          {subtitle !== '' && (
            <HighlightedText variant="caption" numberOfLines={2} text={subtitle} terms={terms} />
          )}
          {excerpt !== '' && (
            <HighlightedText variant="caption" numberOfLines={2} text={excerpt} terms={terms} />
          )}
        </SplitRow>
      </Column>
      {!value && <Icon name="chevron-right" color="textSecondary" size={18} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 58,
    paddingVertical: spacing.sm,
  },
});
