import Constants from 'expo-constants';

import { BrandMark } from '../BrandMark';
import { Column, Row } from '../Flex';
import { HeroCard } from '../HeroCard';
import { Text } from '../Text';

export function AboutHero() {
  return (
    <HeroCard>
      <Row gap="lg">
        <BrandMark size={52} />
        <Column isFlexible>
          <Text variant="subtitle">Showtally</Text>
          <Text variant="label" color="onHero" selectable>
            Version {Constants.expoConfig?.version}
          </Text>
        </Column>
      </Row>
      <Text>
        No account, no ads, no tracking. Your gigs, money and songs live on this phone, and receipts are read
        right here.
      </Text>
    </HeroCard>
  );
}
