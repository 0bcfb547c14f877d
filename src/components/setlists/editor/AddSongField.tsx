import { useState } from 'react';
import { Keyboard, StyleSheet, TextInput } from 'react-native';

import type { Setlist } from '@/lib/setlists/setlist';
import { normalizeText } from '@/lib/text';
import type { ServiceContext } from '@/services/context';
import { createSongInSection } from '@/services/setlists/edit-setlist';
import { suggestSongs } from '@/services/songs/songs';
import { useAction } from '@/state/actions';
import { openSongPicker, showUndoToast } from '@/state/setlists';
import { colors, MAX_FONT_SCALE, radii, sizes, spacing, surface, textStyles } from '@/theme';

import { Column, Row } from '../../Flex';
import { playSuccessHaptic } from '../../haptics';
import { Icon } from '../../Icon';
import { IconButton } from '../../IconButton';
import { TextButton } from '../../TextButton';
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
      <Row gap="sm" style={[styles.box, text === '' && styles.emptyBox]}>
        <Icon name="plus" color="textSecondary" size={18} />
        <TextInput
          aria-label="Add a song"
          placeholder="Add a song"
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          value={text}
          onChangeText={setText}
          onFocus={onFocus}
          onSubmitEditing={submitTitle}
          submitBehavior="submit"
          autoCorrect={false}
          autoCapitalize="words"
          enterKeyHint="done"
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.input}
        />
        {text === '' ? (
          <TextButton
            label="Browse"
            accessibilityLabel="Browse your songs"
            onPress={() => openSongPicker(setlist.id)}
          />
        ) : (
          <IconButton icon="x" label="Clear title" variant="plain" onPress={() => setText('')} />
        )}
      </Row>
      {title !== '' && section && (
        <>
          <SectionChips sections={setlist.sections} selectedId={section.id} onSelect={setSectionId} />
          <SongSuggestions setlistId={setlist.id} title={title} onChoose={chooseSong} />
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: { ...surface, borderRadius: radii.pill, paddingLeft: spacing.lg },
  emptyBox: { paddingRight: spacing.lg },
  input: {
    ...textStyles.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input - 2,
    color: colors.textPrimary,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
