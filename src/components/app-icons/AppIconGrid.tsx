import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { APP_ICON_IDS, APP_ICON_LABELS, type AppIconId } from '@/lib/app-icons';
import { colors, sizes, spacing } from '@/theme';

import { Row } from '../Flex';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { AppIconImage, ICON_RADIUS_RATIO } from './AppIconImage';

const RING_OFFSET = 5;

interface AppIconGridProps {
  selectedIconId: AppIconId;
  onSelect: (iconId: AppIconId) => void;
}

export function AppIconGrid({ selectedIconId, onSelect }: AppIconGridProps) {
  const iconSize = useWindowDimensions().width < sizes.narrowScreen ? 56 : 66;
  return (
    <Row isWrapping align="flex-start" role="radiogroup" aria-label="App icon">
      {APP_ICON_IDS.map((iconId) => {
        const isSelected = iconId === selectedIconId;
        return (
          <Touchable
            key={iconId}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(iconId)}
            style={styles.option}
          >
            <View>
              <AppIconImage iconId={iconId} size={iconSize} />
              {isSelected && (
                <View style={[styles.ring, { borderRadius: iconSize * ICON_RADIUS_RATIO + RING_OFFSET }]} />
              )}
            </View>
            <Text
              variant="badge"
              color={isSelected ? 'accent' : 'textSecondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {APP_ICON_LABELS[iconId]}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: { width: '25%', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
  ring: { position: 'absolute', inset: -RING_OFFSET, borderWidth: 2, borderColor: colors.accent },
});
