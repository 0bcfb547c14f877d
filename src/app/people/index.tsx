import { router } from 'expo-router';

import { PagedList } from '@/components/PagedList';
import { BandList } from '@/components/people/BandList';
import { PersonRow } from '@/components/people/PersonRow';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { SectionHeader } from '@/components/SectionHeader';
import { SuggestionRow } from '@/components/SuggestionRow';
import { usePeople } from '@/state/people';

function openPersonForm() {
  router.push('/people/form');
}

export default function PeopleScreen() {
  return (
    <Screen header={<ScreenHeader title="Bands & People" />}>
      <PagedList
        isGrouped
        query={usePeople({ searchText: '', includesArchived: true })}
        header={
          <>
            <BandList />
            <SectionHeader
              title="People"
              action={{ label: 'Add', accessibilityLabel: 'Add person', onPress: openPersonForm }}
            />
          </>
        }
        renderItem={(person) => (
          <PersonRow
            person={person}
            onPress={() => router.push({ pathname: '/people/[id]', params: { id: person.id } })}
          />
        )}
        emptyState={
          <SuggestionRow
            icon="user-plus"
            iconColor="person"
            title="Add someone you pay"
            subtitle="Bandmates, subs, openers and crew"
            onPress={openPersonForm}
          />
        }
      />
    </Screen>
  );
}
