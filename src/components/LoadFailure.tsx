import { StateMessage } from './StateMessage';

interface LoadFailureProps {
  onRetry: () => void;
}

export function LoadFailure({ onRetry }: LoadFailureProps) {
  return (
    <StateMessage
      icon="alert-triangle"
      color="expense"
      title="This didn’t load"
      message="Your data is safe. Try again in a moment."
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
