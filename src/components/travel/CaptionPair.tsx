import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Row } from '../Flex';
import { Text } from '../Text';

interface CaptionPairProps {
  first: string;
  second: string;
}

/** "21 min · arrive 6:30 PM". On a narrow card, the line breaks between the two parts. */
export function CaptionPair({ first, second }: CaptionPairProps) {
  return (
    <Row isWrapping style={styles.row}>
      <Text variant="caption">{`${first} ·`}</Text>
      <Text variant="caption">{second}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.xs },
});
