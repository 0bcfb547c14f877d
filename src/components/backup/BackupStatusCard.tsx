import { type BackupStatus, describeWaitingItems, summarizeBackupStatus } from '@/lib/backup/backup-status';
import { useBackupActivity } from '@/state/backup';

import { Column, Row } from '../Flex';
import { HeroCard } from '../HeroCard';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { BackupStatusButton } from './BackupStatusButton';
import { STATUS_STYLES } from './status-styles';
import { useInstantFormatter } from './use-instant-formatter';

interface BackupStatusCardProps {
  status: BackupStatus;
}

export function BackupStatusCard({ status }: BackupStatusCardProps) {
  const { kind, title, message } = summarizeBackupStatus(status, useBackupActivity() === 'uploading');
  const formatInstant = useInstantFormatter();
  const facts = [
    {
      label: 'Last backup',
      value: status.lastSuccessAtMs ? formatInstant(status.lastSuccessAtMs) : 'None yet',
    },
    { label: 'Waiting', value: describeWaitingItems(status) || 'Nothing' },
  ];

  return (
    <HeroCard>
      <IconTile {...STATUS_STYLES[kind]} size={44} />
      <Column gap="xs" aria-live="polite">
        <Text variant="subtitle" role="heading">
          {title}
        </Text>
        <Text color="onHero">{message}</Text>
      </Column>
      {(status.isUnlocked || status.lastSuccessAtMs !== null) && (
        <Row gap="md" align="flex-start">
          {facts.map(({ label, value }) => (
            <Column key={label} isFlexible accessible role="group" aria-label={`${label} ${value}`}>
              <Text variant="label" color="onHero">
                {label}
              </Text>
              <Text variant="bodyStrong">{value}</Text>
            </Column>
          ))}
        </Row>
      )}
      {kind !== 'empty' && <BackupStatusButton kind={kind} />}
    </HeroCard>
  );
}
