import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme';

import { Row } from './Flex';
import { Text } from './Text';
import { TextButton, type TextButtonProps } from './TextButton';

interface SectionHeaderProps {
  title: string;
  caption?: string;
  action?: TextButtonProps;
}

export function SectionHeader({ title, caption, action }: SectionHeaderProps) {
  return (
    <Row isWrapping justify="space-between" style={styles.header}>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {caption ? <Text variant="caption">{caption}</Text> : null}
      {action && <TextButton {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    alignContent: 'center',
    columnGap: spacing.md,
    marginBottom: -spacing.sm,
  },
});
