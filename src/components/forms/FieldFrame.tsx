import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../Text';
import { FieldError } from './FieldError';

interface FieldFrameProps {
  label: string;
  /** For a control whose row already names it. */
  isLabelHidden?: boolean;
  hint?: string;
  errorMessage?: string;
  children: ReactNode;
}

/** A label above a control, and its error or hint below. */
export function FieldFrame({ label, isLabelHidden, hint, errorMessage, children }: FieldFrameProps) {
  return (
    <View style={styles.frame}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      {children}
      <FieldError message={errorMessage} />
      {hint && !errorMessage ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
});
