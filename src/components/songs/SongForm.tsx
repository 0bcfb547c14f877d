import { StyleSheet } from 'react-native';

import { getSongFormValues, type Song, songFormSchema } from '@/lib/songs/song';
import { saveSong } from '@/services/songs/songs';
import { showToast } from '@/state/toast';
import { fixedWidthText } from '@/theme/stage';

import { TuningField } from './TuningField';
import { FieldRow } from '../forms/FieldRow';
import { FormScreen } from '../forms/FormScreen';
import { TextField } from '../forms/TextField';
import { useRecordForm } from '../forms/use-record-form';
import { goBack } from '../screen/navigation';

interface SongFormProps {
  /** Has no `id` when the song is new. */
  song: Partial<Song>;
}

export function SongForm({ song }: SongFormProps) {
  const form = useRecordForm({
    schema: songFormSchema,
    defaultValues: getSongFormValues(song),
    saveRecord: (context, input) => saveSong(context, input, song.id),
    onSaved() {
      goBack();
      if (!song.id) showToast({ message: 'Added to your songs' });
    },
  });
  const { control } = form;

  return (
    <FormScreen title={song.id ? 'Edit song' : 'New song'} form={form} submitLabel="Save song">
      <TextField
        control={control}
        name="title"
        label="Title"
        content="name"
        placeholder="Song, bit or track"
        autoFocus={!song.id}
        hasNextField
      />
      <FieldRow weights={[1.6, 1.2]}>
        <TextField control={control} name="artist" label="Artist" content="name" hasNextField />
        <TextField control={control} name="genre" label="Genre" content="name" hasNextField />
      </FieldRow>
      <FieldRow>
        <TextField control={control} name="key" label="Key" content="name" placeholder="Am" hasNextField />
        <TextField
          control={control}
          name="durationSeconds"
          label="Length"
          placeholder="3:45"
          hasNextField
          inputProps={{ keyboardType: 'numbers-and-punctuation', autoCorrect: false }}
        />
        <TextField control={control} name="tempoBpm" label="BPM" content="integer" placeholder="120" />
      </FieldRow>
      <TuningField control={control} name="tuning" label="Tuning" />
      <TextField
        control={control}
        name="notes"
        label="Stage notes"
        content="notes"
        placeholder="Capo, who starts, how it ends…"
        inputProps={{ style: styles.notes }}
      />
      <TextField
        control={control}
        name="lyrics"
        label="Lyrics"
        content="notes"
        placeholder="Lyrics, chords or a script"
        hint="Put chords on a line above the words, or in brackets: [G]like this."
        inputProps={{ autoCorrect: false, style: styles.lyrics }}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  notes: { minHeight: 64 },
  lyrics: { ...fixedWidthText, minHeight: 180 },
});
