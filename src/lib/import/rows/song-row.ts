import { songFormSchema, type SongInput } from '../../songs/song';
import { SAMPLE_ROW_COUNT } from '../csv-file';
import type { RowReader } from '../row-reader';
import { getCell, getHeader, type Sheet } from '../sheet';
import { detectDurationUnit, parseImportedDuration } from '../values/durations';

export function createSongRowParser(sheet: Sheet): (reader: RowReader) => SongInput {
  const durationCells = sheet.rows.map((row) => getCell(sheet, row, 'duration')).filter(Boolean);
  const unit = detectDurationUnit(getHeader(sheet, 'duration'), durationCells.slice(0, SAMPLE_ROW_COUNT));
  const { key, tempoBpm, lyrics } = songFormSchema.shape;

  return (reader) => ({
    title: reader.readName('songTitle') || reader.rejectMissing('songTitle'),
    artist: reader.readName('artist'),
    key: reader.getValue('key') && reader.readFormField('key', key),
    genre: reader.readName('genre'),
    tuning: reader.readName('tuning'),
    durationSeconds:
      reader.readParsed(
        'duration',
        (text) => parseImportedDuration(text, unit),
        'isn’t a length like 3:50.',
      ) || null,
    tempoBpm: /^0*$/.test(reader.getValue('tempo'))
      ? null
      : reader.readFormField('tempo', tempoBpm, reader.getValue('tempo')),
    notes: reader.readNotes(),
    lyrics: reader.getText('lyrics') && reader.readFormField('lyrics', lyrics),
  });
}
