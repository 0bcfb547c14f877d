import { Button } from '../Button';
import { Text } from '../Text';
import { Sheet } from './Sheet';

export interface ConfirmationRequest {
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
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onResolve,
}: ConfirmationSheetProps) {
  return (
    <Sheet title={title} onClose={() => onResolve(false)}>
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
