import { StyleSheet, useWindowDimensions } from 'react-native';

import { useTier } from '@/state/tier';
import { sizes, spacing } from '@/theme';

import { BrandMark } from '../BrandMark';
import { Column, Row } from '../Flex';
import { GradientText } from '../GradientText';
import { Text } from '../Text';

export function UpgradeHeadline() {
  const ownsEverything = useTier() === 'business';
  const { width } = useWindowDimensions();
  return (
    <Column gap="xs" style={styles.headline}>
      <Row gap="sm">
        <Column isFlexible>
          <Text variant="title">{ownsEverything ? 'Thank you.' : 'Pay once.'}</Text>
          <GradientText variant="title">{ownsEverything ? 'It’s all yours.' : 'Gig for years.'}</GradientText>
        </Column>
        {width >= sizes.narrowScreen && <BrandMark size={60} />}
      </Row>
      <Text color="textSecondary">No subscription, no account, no ads.</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  headline: { paddingBottom: spacing.xs },
});
