import { useEffect, useState } from 'react';

import { getTimeInTimeZone, MINUTE_MS } from '@/lib/calendar-date';
import { useServiceContext } from '@/state/service-context';
import { useFormatter } from '@/state/settings';

import { Column } from '../Flex';
import { IconButton } from '../IconButton';
import { HeaderBar } from '../screen/HeaderBar';
import { goBack } from '../screen/navigation';
import { Text } from '../Text';

const CLOCK_INTERVAL_MS = 1_000;

/** Changes on the minute. `useNowMs` can be a minute late, which matters against a curfew. */
function useClockText(): string {
  const { device } = useServiceContext().ports;
  const [minuteCount, setMinuteCount] = useState(() => Math.floor(device.getNowMs() / MINUTE_MS));
  useEffect(() => {
    const timer = setInterval(
      () => setMinuteCount(Math.floor(device.getNowMs() / MINUTE_MS)),
      CLOCK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [device]);
  return useFormatter().formatTime(getTimeInTimeZone(minuteCount * MINUTE_MS, device.getTimeZone()));
}

interface StageHeaderProps {
  sectionName: string;
  songNumber: number;
  songCount: number;
  isListOpen: boolean;
  onToggleList: () => void;
}

export function StageHeader({
  sectionName,
  songNumber,
  songCount,
  isListOpen,
  onToggleList,
}: StageHeaderProps) {
  return (
    <HeaderBar>
      <Column isFlexible>
        <Text variant="label" numberOfLines={1}>
          {`${songNumber} of ${songCount} · ${sectionName}`}
        </Text>
        <Text variant="heading" color="date">
          {useClockText()}
        </Text>
      </Column>
      <IconButton
        icon="list"
        label={isListOpen ? 'Back to the song' : 'Jump to a song'}
        variant={isListOpen ? 'primary' : 'secondary'}
        onPress={onToggleList}
      />
      <IconButton
        icon="x"
        label={isListOpen ? 'Close the list' : 'Leave stage mode'}
        onPress={isListOpen ? onToggleList : goBack}
      />
    </HeaderBar>
  );
}
