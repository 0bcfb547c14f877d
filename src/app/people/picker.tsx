import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { PersonRow } from '@/components/people/PersonRow';
import { PickerScreen, returnResult } from '@/components/screen/PickerScreen';
import { parseUserInput } from '@/lib/errors';
import { personFormSchema } from '@/lib/person';
import { normalizeText } from '@/lib/text';
import { createPerson } from '@/services/people';
import { useAction } from '@/state/actions';
import { personResults, usePeople } from '@/state/people';

export default function PersonPickerScreen() {
  const { resultKey } = useLocalSearchParams<{ resultKey: string }>();
  const [searchText, setSearchText] = useState('');
  const name = searchText.trim();
  const query = usePeople({ searchText, includesArchived: false });
  // One tap adds the name, and a second record of one person would split their yearly totals.
  const isNameListed = query.items.some((person) => normalizeText(person.name) === normalizeText(name));

  const [addPerson] = useAction(async (context) => {
    if (name === '') return router.replace({ pathname: '/people/form', params: { resultKey } });
    if (!personResults.hasReceiver(resultKey)) return;
    const input = parseUserInput(personFormSchema, { name, phone: '', email: '' });
    returnResult(personResults, resultKey, await createPerson(context, input));
  });

  return (
    <PickerScreen
      title="Choose someone"
      search={{ placeholder: 'Find or add a name', value: searchText, onChange: setSearchText }}
      query={query}
      createAction={
        isNameListed ? undefined : { title: name ? `Add “${name}”` : 'New person', onPress: addPerson }
      }
      emptyMessage={{
        icon: 'users',
        color: 'person',
        title: 'Nobody here yet',
        message: 'Type a name above to add someone you pay.',
      }}
      renderItem={(person) => (
        <PersonRow person={person} onPress={() => returnResult(personResults, resultKey, person)} />
      )}
    />
  );
}
