import { StyleSheet } from 'react-native';

import { splitIntoChunks } from '@/lib/collections';
import { spacing } from '@/theme';
import { recoveryCodeTextStyle } from '@/theme/backup';

import { Column, Row } from '../Flex';
import { HeroCard } from '../HeroCard';
import { Icon } from '../Icon';
import { Text } from '../Text';

const GROUPS_PER_ROW = 4;

interface RecoveryCodeCardProps {
  recoveryCode: string;
}

export function RecoveryCodeCard({ recoveryCode }: RecoveryCodeCardProps) {
  const groups = recoveryCode.split('-');
  // Without the spaces, a screen reader pronounces a group as a word.
  const spokenCode = groups.map((group) => [...group].join(' ')).join(', ');
  return (
    <HeroCard>
      <Row gap="sm">
        <Icon name="key" color="onHero" size={14} />
        <Text variant="label" color="onHero">
          Your recovery code
        </Text>
      </Row>
      <Column accessible role="group" aria-label={spokenCode}>
        {splitIntoChunks(groups, GROUPS_PER_ROW).map((rowGroups, rowIndex) => (
          <Row key={rowIndex} isWrapping justify="space-between" style={styles.row}>
            {rowGroups.map((group, groupIndex) => (
              <Text key={groupIndex} maxFontSizeMultiplier={1.15} style={recoveryCodeTextStyle}>
                {group}
              </Text>
            ))}
          </Row>
        ))}
      </Column>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.sm },
});
