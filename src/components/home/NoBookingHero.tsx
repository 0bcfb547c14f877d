import { router } from 'expo-router';

import { Button } from '../Button';
import { Column, Row } from '../Flex';
import { HeroCard } from '../HeroCard';
import { Text } from '../Text';

export function NoBookingHero() {
  return (
    <HeroCard>
      <Column gap="sm">
        <Text variant="label" color="onHero">
          Next gig
        </Text>
        <Text variant="subtitle">Your calendar is open</Text>
      </Column>
      <Row>
        <Button
          label="Book a gig"
          icon="plus"
          variant="onHero"
          isCompact
          onPress={() => router.push('/bookings/new')}
        />
      </Row>
    </HeroCard>
  );
}
