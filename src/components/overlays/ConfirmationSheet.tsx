import { Button } from '../Button';
import type { IconName } from '../Icon';
import { Text } from '../Text';
import { Sheet } from './Sheet';

export interface ConfirmationRequest {
  icon?: IconName;
  title: string;
  /** What will happen or be lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationSheetProps extends ConfirmationRequest {
  onResolve: (isConfirmed: boolean) => void;
}

export function ConfirmationSheet({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onResolve,
}: ConfirmationSheetProps) {
  return (
    <Sheet icon={icon} title={title} onClose={() => onResolve(false)}>
      <Text color="textSecondary">{message}</Text>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        onPress={() => onResolve(true)}
      />
      <Button label={cancelLabel} variant="secondary" onPress={() => onResolve(false)} />
    </Sheet>
  );
}
