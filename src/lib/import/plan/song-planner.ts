import type { Planner } from './planner';
import type { Workspace } from './workspace';
import { formatDuration } from '../../songs/duration';
import { buildSong, getSongMatchKey, type SongInput } from '../../songs/song';
import { joinParts } from '../../text';

export function createSongPlanner(workspace: Workspace): Planner<SongInput> {
  const songKeys = new Set(workspace.existing.songKeys);
  return {
    planRow(song) {
      const key = getSongMatchKey(song);
      const isDuplicate = songKeys.has(key);
      if (!isDuplicate) workspace.songs.push(buildSong(workspace.createId(), song));
      songKeys.add(key);
      return {
        status: isDuplicate ? 'duplicate' : 'added',
        title: song.title,
        detail: joinParts([
          song.artist,
          song.key,
          song.durationSeconds !== null && formatDuration(song.durationSeconds),
        ]),
      };
    },
  };
}
