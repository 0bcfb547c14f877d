import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { PickerScreen, returnResult } from '@/components/screen/PickerScreen';
import { SetlistRow } from '@/components/setlists/SetlistRow';
import { setlistResults, useSetlists } from '@/state/setlists';

export default function SetlistPickerScreen() {
  const { resultKey } = useLocalSearchParams<{ resultKey: string }>();
  const [searchText, setSearchText] = useState('');
  return (
    <PickerScreen
      title="Choose a setlist"
      search={{ placeholder: 'Find a setlist', value: searchText, onChange: setSearchText }}
      query={useSetlists(searchText)}
      createAction={{
        title: 'New setlist',
        onPress: () => router.replace({ pathname: '/setlists/form', params: { resultKey } }),
      }}
      emptyMessage={{
        icon: 'list',
        color: 'song',
        title: 'No setlists yet',
        message: 'Start one above. A name is enough.',
      }}
      renderItem={(setlist) => (
        <SetlistRow setlist={setlist} onPress={() => returnResult(setlistResults, resultKey, setlist.id)} />
      )}
    />
  );
}
