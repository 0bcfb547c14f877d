import { StyleSheet } from 'react-native';

import type { Tier } from '@/lib/tiers';
import { radii, surface } from '@/theme';

import { Column, Row } from '../Flex';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { TIER_BENEFITS } from './tier-benefits';

interface BenefitListProps {
  tier: Tier;
  isOnHero: boolean;
}

export function BenefitList({ tier, isOnHero }: BenefitListProps) {
  return TIER_BENEFITS[tier].map(({ icon, title, detail }) => (
    <Row key={title} accessible gap="md">
      <Column align="center" justify="center" style={styles.iconFrame}>
        <Icon name={icon} color={isOnHero ? 'onHero' : 'date'} size={16} />
      </Column>
      <Column isFlexible>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color={isOnHero ? 'onHero' : 'textSecondary'}>
          {detail}
        </Text>
      </Column>
    </Row>
  ));
}

const styles = StyleSheet.create({
  iconFrame: { ...surface, width: 34, height: 34, borderRadius: radii.pill },
});
