import { StyleSheet } from 'react-native';

import { type ColorName, spacing } from '@/theme';

import { Button } from './Button';
import { Column } from './Flex';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface StateMessageProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** First use, no results, failure and locked states: one sentence and at most one action. */
export function StateMessage({ icon, color = 'accent', title, message, action }: StateMessageProps) {
  return (
    <Column align="center" gap="lg" style={styles.container}>
      <IconTile icon={icon} color={color} size={60} />
      <Column gap="xs" style={styles.copy}>
        <Text variant="heading" role="heading" style={styles.centered}>
          {title}
        </Text>
        <Text color="textSecondary" style={styles.centered}>
          {message}
        </Text>
      </Column>
      {action && (
        <Column style={styles.action}>
          <Button isCompact {...action} />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xl, paddingHorizontal: spacing.screen },
  copy: { width: '100%', maxWidth: 320 },
  action: { minWidth: 160, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
