import { StateMessage } from '../StateMessage';

interface BackupUnreachableProps {
  onRetry: () => void;
}

export function BackupUnreachable({ onRetry }: BackupUnreachableProps) {
  return (
    <StateMessage
      icon="cloud-off"
      color="date"
      title="Couldn’t reach your backup"
      message="Nothing on this phone has changed. Check your connection."
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
