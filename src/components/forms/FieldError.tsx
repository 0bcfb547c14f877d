import { Text } from '../Text';

interface FieldErrorProps {
  message: string | undefined;
}

export function FieldError({ message }: FieldErrorProps) {
  if (!message) return null;
  return (
    <Text variant="caption" color="expense" role="alert">
      {message}
    </Text>
  );
}
