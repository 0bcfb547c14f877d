import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/theme';

import { Column } from '../Flex';
import { IconButton } from '../IconButton';
import { type QuickActionTarget } from '../quick-actions/quick-actions';
import { QuickActionsButton } from '../quick-actions/QuickActionsButton';
import { Text } from '../Text';
import { HeaderBar } from './HeaderBar';

interface TabHeaderProps {
  title: string;
  addLabel: string;
  onAdd: () => void;
  quickActionTarget?: QuickActionTarget;
}

export function TabHeader({ title, addLabel, onAdd, quickActionTarget }: TabHeaderProps) {
  const { width } = useWindowDimensions();
  return (
    <HeaderBar>
      <Column isFlexible>
        <Text
          variant={width < sizes.narrowScreen ? 'subtitle' : 'title'}
          role="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {title}
        </Text>
        <View style={styles.underline} />
      </Column>
      <IconButton icon="search" label="Search" onPress={() => router.push('/search')} />
      <QuickActionsButton target={quickActionTarget} />
      <IconButton icon="plus" label={addLabel} variant="primary" onPress={onAdd} />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  underline: {
    width: 56,
    height: 3,
    marginTop: spacing.xs - 1,
    borderRadius: radii.pill,
    backgroundColor: colors.underline,
  },
});
