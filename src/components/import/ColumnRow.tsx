import { StyleSheet } from 'react-native';

import { IMPORT_FIELDS } from '@/lib/import/fields';
import type { ImportColumn } from '@/lib/import/setup';
import { joinParts } from '@/lib/text';
import { spacing } from '@/theme';

import { Badge } from '../Badge';
import { SplitRow } from '../SplitRow';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useCellMask } from './use-cell-mask';

interface ColumnRowProps {
  column: ImportColumn;
  onPress: () => void;
}

export function ColumnRow({ column: { header, sampleValues, fieldId }, onPress }: ColumnRowProps) {
  const maskCell = useCellMask();
  const fieldLabel = fieldId ? IMPORT_FIELDS[fieldId].label : 'Left out';
  return (
    <Touchable aria-label={`${header}: ${fieldLabel}`} onPress={onPress} style={styles.row}>
      <SplitRow
        end={
          <Badge
            label={fieldLabel}
            color={fieldId ? 'income' : 'potential'}
            icon={fieldId ? 'check' : 'minus'}
          />
        }
      >
        <Text variant="bodyStrong" numberOfLines={2}>
          {header}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {maskCell(joinParts(sampleValues)) || 'Empty'}
        </Text>
      </SplitRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 58, justifyContent: 'center', paddingVertical: spacing.sm },
});
