import { StyleSheet } from 'react-native';

import { calculateTotals, formatTotals, type SetlistSection } from '@/lib/setlists/setlist';
import { spacing } from '@/theme';

import { Row } from '../../Flex';
import { Icon } from '../../Icon';
import { IconButton } from '../../IconButton';
import { SONG_ROW_MIN_HEIGHT } from '../../songs/SongRow';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';

interface SectionRowProps {
  section: SetlistSection;
  onToggle: (section: SetlistSection) => void;
  onOpenMenu?: (section: SetlistSection) => void;
}

export function SectionRow({ section, onToggle, onOpenMenu }: SectionRowProps) {
  const totals = formatTotals(calculateTotals(section.entries));
  return (
    <Row style={onOpenMenu && styles.withMenu}>
      <Touchable
        aria-label={`${section.name}, ${totals}`}
        aria-expanded={!section.isCollapsed}
        onPress={() => onToggle(section)}
        style={styles.toggle}
      >
        <Row isFlexible isWrapping align="baseline" style={styles.titles}>
          <Text variant="cardTitle" color="song" numberOfLines={2}>
            {section.name}
          </Text>
          <Text variant="caption">{totals}</Text>
        </Row>
        <Icon name={section.isCollapsed ? 'chevron-right' : 'chevron-down'} size={18} />
      </Touchable>
      {onOpenMenu && (
        <IconButton
          icon="more-vertical"
          label={`Options for ${section.name}`}
          variant="plain"
          onPress={() => onOpenMenu(section)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  withMenu: { marginRight: -spacing.md },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SONG_ROW_MIN_HEIGHT,
    paddingVertical: spacing.sm,
  },
  titles: { columnGap: spacing.md, paddingRight: spacing.xs },
});
