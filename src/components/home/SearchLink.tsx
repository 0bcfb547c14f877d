import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { radii, sizes, spacing, surface } from '@/theme';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Looks like a search box, and opens the search screen. */
export function SearchLink() {
  return (
    <Touchable aria-label="Search" onPress={() => router.push('/search')} style={styles.pill}>
      <Icon name="search" color="textSecondary" size={18} />
      <Text variant="input" color="textSecondary" numberOfLines={1} style={styles.label}>
        Search venues, gigs, people, songs
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...surface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.input,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
  label: { flex: 1 },
});
