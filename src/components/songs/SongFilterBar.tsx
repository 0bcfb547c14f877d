import { FIRST_PAGE } from '@/lib/page';
import {
  DURATION_FILTER_LABELS,
  SONG_FACET_LABELS,
  SONG_FACETS,
  type SongFacet,
  type SongFilter,
} from '@/lib/songs/song-filter';
import { formatCount } from '@/lib/text';
import { listFacetOptions } from '@/services/songs/songs';
import { useAction } from '@/state/actions';
import { openFacetPicker } from '@/state/songs';

import { Chip } from '../Chip';
import { ChipScroller } from '../ChipScroller';
import { listOptions } from '../options';
import { showMenu } from '../overlays/prompts';
import { SearchBox } from '../SearchBox';

const FACET_ICONS = { artist: 'user', key: 'music', genre: 'tag' } as const;

/** More options than this get a screen with a search box. */
const MAX_MENU_OPTION_COUNT = 24;

interface SongFilterBarProps {
  filter: SongFilter;
  onChange: (filter: SongFilter) => void;
}

export function SongFilterBar({ filter, onChange }: SongFilterBarProps) {
  const [chooseFacet] = useAction(async (context, facet: SongFacet) => {
    const options = await listFacetOptions(context, facet, '', FIRST_PAGE);
    if (options.length > MAX_MENU_OPTION_COUNT)
      return openFacetPicker(facet, (option) => onChange({ ...filter, [facet]: option }));
    const id = await showMenu({
      title: SONG_FACET_LABELS[facet],
      message: options.length === 0 ? `Fill in the ${facet} of your songs to filter by it.` : undefined,
      options: [
        { value: '', label: `Any ${facet}` },
        ...options.map(({ id: value, label, songCount }) => ({
          value,
          label,
          description: formatCount(songCount, 'song'),
        })),
      ],
      selectedValue: '',
    });
    onChange({ ...filter, [facet]: options.find((option) => option.id === id) ?? null });
  }, 'The filter couldn’t be loaded. Try again.');

  async function chooseDuration() {
    const duration = await showMenu({
      title: 'Length',
      options: listOptions(DURATION_FILTER_LABELS),
      selectedValue: 'any',
    });
    if (duration) onChange({ ...filter, duration });
  }

  const hasDuration = filter.duration !== 'any';
  return (
    <>
      <SearchBox
        placeholder="Find a song"
        value={filter.searchText}
        onChange={(searchText) => onChange({ ...filter, searchText })}
      />
      <ChipScroller>
        {SONG_FACETS.map((facet) => (
          <Chip
            key={facet}
            label={filter[facet]?.label ?? SONG_FACET_LABELS[facet]}
            icon={filter[facet] ? 'x' : FACET_ICONS[facet]}
            color="song"
            isSelected={filter[facet] !== null}
            onPress={() => (filter[facet] ? onChange({ ...filter, [facet]: null }) : chooseFacet(facet))}
          />
        ))}
        <Chip
          label={hasDuration ? DURATION_FILTER_LABELS[filter.duration] : 'Length'}
          icon={hasDuration ? 'x' : 'clock'}
          color="song"
          isSelected={hasDuration}
          onPress={() => (hasDuration ? onChange({ ...filter, duration: 'any' }) : chooseDuration())}
        />
      </ChipScroller>
    </>
  );
}
