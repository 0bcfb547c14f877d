import { StyleSheet, View } from 'react-native';

import type { LimitedFeature } from '@/services/access';
import { useFreeUsage } from '@/state/billing';
import { colors, getTint, radii } from '@/theme';

import { Column, Row } from '../Flex';
import { Text } from '../Text';

const FEATURE_LABELS: Record<LimitedFeature, string> = {
  venues: 'Venues',
  moneyEntries: 'Money',
  mileageEntries: 'Mileage',
};

export function UsageMeters() {
  const { data: usages } = useFreeUsage();
  if (!usages) return null;
  return (
    <Row gap="md" align="flex-end">
      {usages.map(({ feature, recordCount, freeLimit }) => (
        <Column key={feature} accessible isFlexible gap="xs">
          <Column>
            <Text variant="caption" color="onHero">
              {FEATURE_LABELS[feature]}
            </Text>
            <Text variant="bodyStrong">{`${recordCount} of ${freeLimit}`}</Text>
          </Column>
          <View style={styles.track}>
            <View style={[styles.fill, { width: `${Math.min(recordCount / freeLimit, 1) * 100}%` }]} />
          </View>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { height: 5, borderRadius: radii.pill, backgroundColor: getTint('onHero').borderColor },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.onHero },
});
