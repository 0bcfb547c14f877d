import { StyleSheet, View } from 'react-native';

import { RECEIPTS_LINE_ID, type TaxItem } from '@/lib/taxes/schedule-c';
import type { TaxLine } from '@/lib/taxes/tax-summary';
import { formatCount, joinParts } from '@/lib/text';
import type { TaxYear } from '@/services/taxes/tax-year';
import { useFormatter } from '@/state/settings';
import { openTaxLine } from '@/state/taxes';
import { getTint } from '@/theme';

import { ListRow } from '../../ListRow';
import { Text } from '../../Text';

const TILE_SIZE = 36;

interface TaxLineRowProps {
  line: TaxLine;
  taxYear: TaxYear;
}

export function TaxLineRow({ line, taxYear: { year, distanceMiles } }: TaxLineRowProps) {
  const { formatExactAmount, formatDistance } = useFormatter();
  const color = line.id === RECEIPTS_LINE_ID ? 'income' : 'expense';
  const remarks: Partial<Record<TaxItem, string>> = { mileage: formatDistance(distanceMiles), meals: '50%' };

  return (
    <ListRow
      leading={
        <View style={[styles.tile, getTint(color)]}>
          <Text variant="captionStrong" color={color} allowFontScaling={false}>
            {line.id}
          </Text>
        </View>
      }
      title={line.label}
      subtitle={joinParts([
        formatCount(line.recordCount, 'record'),
        ...line.itemTotals.map(({ taxItem }) => remarks[taxItem]),
      ])}
      value={formatExactAmount(line.amountCents)}
      valueColor={color}
      onPress={() => openTaxLine(year, line.id)}
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: TILE_SIZE / 3,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
