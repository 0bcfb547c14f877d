import { router } from 'expo-router';

import { BrandMark } from '../BrandMark';
import { Button } from '../Button';
import { HeroCard } from '../HeroCard';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { SectionHeader } from '../SectionHeader';
import { Text } from '../Text';
import { AttentionSection } from './AttentionSection';
import { QuickActionTiles } from '../quick-actions/QuickActionTiles';

/** Home before the first venue exists. */
export function Welcome() {
  return (
    <>
      <HeroCard>
        <BrandMark size={72} />
        <Text variant="title" role="heading">
          Every gig, every dollar, one place.
        </Text>
        <Text color="onHero">No account and no ads. Your gigs stay on your phone.</Text>
        <Button label="Book your first gig" variant="onHero" onPress={() => router.push('/bookings/new')} />
      </HeroCard>
      <AttentionSection />
      <SectionHeader title="Or start with" />
      <RowGroup>
        <ListRow
          icon="map-pin"
          iconColor="booked"
          title="A venue you want to play"
          subtitle="Keep its contacts and follow-ups"
          onPress={() => router.push('/venues/form')}
        />
        <ListRow
          icon="clipboard"
          iconColor="song"
          title="A setlist"
          subtitle="Paste it straight from your notes"
          onPress={() => router.push('/setlists/paste')}
        />
        <ListRow
          icon="upload"
          iconColor="income"
          title="Your spreadsheet"
          subtitle="Bring in gigs, venues and songs"
          onPress={() => router.push('/import')}
        />
        <ListRow
          icon="cloud"
          iconColor="person"
          title="A backup"
          subtitle="Move over from your old phone"
          onPress={() => router.push('/backup/restore')}
        />
      </RowGroup>
      <QuickActionTiles />
    </>
  );
}
