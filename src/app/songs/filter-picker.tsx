import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { ListRow } from '@/components/ListRow';
import { PickerScreen, returnResult } from '@/components/screen/PickerScreen';
import { SONG_FACETS } from '@/lib/songs/song-filter';
import { formatCount } from '@/lib/text';
import { facetResults, useFacetOptions } from '@/state/songs';

export default function SongFilterPickerScreen() {
  const params = useLocalSearchParams<{ facet: string; resultKey: string }>();
  const facet = SONG_FACETS.find((name) => name === params.facet) ?? 'artist';
  const [searchText, setSearchText] = useState('');
  return (
    <PickerScreen
      title={`Filter by ${facet}`}
      search={{ placeholder: `Search ${facet}s`, value: searchText, onChange: setSearchText }}
      query={useFacetOptions(facet, searchText)}
      emptyMessage={{
        icon: 'music',
        color: 'song',
        title: `No ${facet}s yet`,
        message: `Fill in the ${facet} of your songs to filter by it.`,
      }}
      renderItem={(option) => (
        <ListRow
          title={option.label}
          subtitle={formatCount(option.songCount, 'song')}
          onPress={() => returnResult(facetResults, params.resultKey, option)}
        />
      )}
    />
  );
}
