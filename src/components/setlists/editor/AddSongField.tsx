import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { Setlist } from '@/lib/setlists/setlist';
import { normalizeText } from '@/lib/text';
import type { ServiceContext } from '@/services/context';
import { createSongInSection } from '@/services/setlists/edit-setlist';
import { suggestSongs } from '@/services/songs/songs';
import { useAction } from '@/state/actions';
import { openSongPicker, showUndoToast } from '@/state/setlists';

import { Column } from '../../Flex';
import { playSuccessHaptic } from '../../haptics';
import { SearchBox } from '../../SearchBox';
import { addSongsWithUndo } from '../add-songs';
import { SectionChips } from './SectionChips';
import { SongSuggestions } from './SongSuggestions';

interface AddSongFieldProps {
  setlist: Setlist;
  onFocus: () => void;
}

/** Keeps the keyboard open after each song, so that a whole set can be typed in one go. */
export function AddSongField({ setlist, onFocus }: AddSongFieldProps) {
  const [text, setText] = useState('');
  const [sectionId, setSectionId] = useState<string>();
  const title = text.trim();
  const section = setlist.sections.find(({ id }) => id === sectionId) ?? setlist.sections[0];

  /** Null creates a song with the typed title. */
  async function addSong(context: ServiceContext, songId: string | null) {
    if (!section) return;
    const reference = { setlistId: setlist.id, sectionId: section.id };
    if (songId) {
      await addSongsWithUndo(context, reference, [songId], section.name);
    } else {
      showUndoToast(
        `New song added to ${section.name}`,
        await createSongInSection(context, reference, title),
      );
      playSuccessHaptic();
    }
    setText('');
  }
  const [chooseSong] = useAction(addSong);

  /** The return key adds the only song with this title, or a new song when none resembles it. */
  const [submitTitle] = useAction(async (context) => {
    if (title === '') return Keyboard.dismiss();
    const { songs, isNewTitle } = await suggestSongs(context, setlist.id, title);
    const [match, otherMatch] = songs.filter((song) => normalizeText(song.title) === normalizeText(title));
    if (match && !otherMatch) await addSong(context, match.id);
    else if (isNewTitle && songs.length === 0) await addSong(context, null);
    else Keyboard.dismiss();
  });

  return (
    <Column gap="md">
      <SearchBox
        icon="plus"
        placeholder="Add a song"
        value={text}
        onChange={setText}
        emptyAction={{
          label: 'Browse',
          accessibilityLabel: 'Browse your songs',
          onPress: () => openSongPicker(setlist.id),
        }}
        inputProps={{
          onFocus,
          onSubmitEditing: () => submitTitle(),
          submitBehavior: 'submit',
          enterKeyHint: 'done',
        }}
      />
      {title !== '' && section && (
        <>
          <SectionChips sections={setlist.sections} selectedId={section.id} onSelect={setSectionId} />
          <SongSuggestions setlistId={setlist.id} title={title} onChoose={chooseSong} />
        </>
      )}
    </Column>
  );
}
