import { formatTempo, type SongSummary } from '@/lib/songs/song';

import { Badge } from '../Badge';
import { Row } from '../Flex';

/** What a performer checks before counting a song in. */
export function listSongCues(song: SongSummary) {
  const cues = [
    { label: song.key && `Key of ${song.key}`, color: 'song' },
    { label: song.tuning, color: 'date' },
    { label: formatTempo(song), color: 'person' },
  ] as const;
  return cues.filter((cue) => cue.label !== '');
}

interface SongBadgesProps {
  song: SongSummary;
}

export function SongBadges({ song }: SongBadgesProps) {
  const cues = listSongCues(song);
  if (cues.length === 0) return null;
  return (
    <Row isWrapping gap="sm">
      {cues.map((cue) => (
        <Badge key={cue.color} {...cue} />
      ))}
    </Row>
  );
}
