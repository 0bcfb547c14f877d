import type { SnapshotDescription } from '@/lib/backup/snapshot';
import { useBackupStatus } from '@/state/backup';

import { Column } from '../Flex';
import { HeroCard } from '../HeroCard';
import { Text } from '../Text';
import { useInstantFormatter } from './use-instant-formatter';

interface SnapshotHeroProps {
  description: SnapshotDescription;
  isLatest: boolean;
  isConflict: boolean;
}

export function SnapshotHero({ description, isLatest, isConflict }: SnapshotHeroProps) {
  const formatInstant = useInstantFormatter();
  const lastSuccessAtMs = useBackupStatus().data?.lastSuccessAtMs;
  return (
    <HeroCard>
      <Column gap="xs">
        <Text variant="label" color="onHero">
          {isLatest ? 'Latest backup' : 'Earlier backup'}
        </Text>
        <Text variant="subtitle" role="heading">
          {formatInstant(description.createdAt)}
        </Text>
        {isConflict && isLatest && (
          <Text color="onHero">
            {lastSuccessAtMs
              ? `Made on another phone. This phone’s last backup: ${formatInstant(lastSuccessAtMs)}.`
              : 'Made before Showtally was installed here.'}
          </Text>
        )}
      </Column>
    </HeroCard>
  );
}
