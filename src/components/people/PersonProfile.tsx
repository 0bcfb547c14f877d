import { formatCount, formatList, joinParts } from '@/lib/text';
import type { PersonDetail } from '@/services/people';
import { usePersonCuts } from '@/state/people';
import { useHasFeature } from '@/state/tier';

import { LockedRow } from '../LockedRow';
import { PersonBalance } from './PersonBalance';
import { ContactButtons } from '../ContactButtons';
import { PagedList } from '../PagedList';
import { PersonCutRow } from './PersonCutRow';
import { PersonMenuButton } from './PersonMenuButton';
import { RecordTitle } from '../screen/RecordTitle';
import { Screen } from '../screen/Screen';
import { ScreenHeader } from '../screen/ScreenHeader';
import { SectionHeader } from '../SectionHeader';
import { SuggestionRow } from '../SuggestionRow';
import { TaxIdCard } from '../taxes/TaxIdCard';

interface PersonProfileProps {
  person: PersonDetail;
}

export function PersonProfile({ person }: PersonProfileProps) {
  const hasCutPayments = useHasFeature('cutPayments');
  return (
    <Screen
      header={
        <ScreenHeader>
          <PersonMenuButton person={person} />
        </ScreenHeader>
      }
    >
      <PagedList
        isGrouped
        query={usePersonCuts(person.id)}
        header={
          <>
            <RecordTitle
              title={person.name}
              subtitle={joinParts([formatList(person.bandNames), person.isArchived && 'Archived'])}
            />
            <ContactButtons contact={person} />
            {person.cutCount > 0 &&
              (hasCutPayments ? (
                <PersonBalance person={person} />
              ) : (
                <LockedRow feature="cutPayments" title="Owed and paid" />
              ))}
            <TaxIdCard person={person} />
            <SectionHeader
              title="Gigs"
              caption={person.cutCount > 0 ? formatCount(person.cutCount, 'gig') : ''}
            />
          </>
        }
        renderItem={(cut) => <PersonCutRow cut={cut} />}
        emptyState={
          <SuggestionRow
            icon="calendar"
            iconColor="date"
            title="No gigs together yet"
            subtitle="Put them in a gig’s lineup, and their cuts show up here"
          />
        }
      />
    </Screen>
  );
}
