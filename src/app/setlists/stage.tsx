import { Stack, useLocalSearchParams } from 'expo-router';

import { Column } from '@/components/Flex';
import { IconButton } from '@/components/IconButton';
import { QueryContent } from '@/components/QueryContent';
import { HeaderBar } from '@/components/screen/HeaderBar';
import { MissingRecord } from '@/components/screen/MissingRecord';
import { goBack } from '@/components/screen/navigation';
import { StageFrame } from '@/components/stage/StageFrame';
import { StagePlayer } from '@/components/stage/StagePlayer';
import { StateMessage } from '@/components/StateMessage';
import { useStageEntries } from '@/state/setlists';

/** A swipe to the previous song must not be iOS's swipe to go back. */
const SCREEN_OPTIONS = { gestureEnabled: false, autoHideHomeIndicator: true };

export default function StageScreen() {
  const { setlistId, entryId } = useLocalSearchParams<{ setlistId: string; entryId?: string }>();
  const query = useStageEntries(setlistId);

  return (
    <StageFrame>
      <Stack.Screen options={SCREEN_OPTIONS} />
      {/* Loaded songs stay on screen when a later reload fails. */}
      {query.data?.length ? (
        <StagePlayer entries={query.data} initialEntryId={entryId} />
      ) : (
        <>
          <HeaderBar>
            <Column isFlexible />
            <IconButton icon="x" label="Leave stage mode" onPress={goBack} />
          </HeaderBar>
          <QueryContent query={query}>
            {(entries) =>
              entries ? (
                <StateMessage
                  icon="music"
                  color="song"
                  title="Nothing to play yet"
                  message="Add songs to this setlist, then come back."
                  action={{ label: 'Go back', onPress: goBack }}
                />
              ) : (
                <MissingRecord recordLabel="setlist" />
              )
            }
          </QueryContent>
        </>
      )}
    </StageFrame>
  );
}
