import { formatShortDate } from '@/lib/date-format';
import type { PreviewRow } from '@/lib/import/preview';
import { joinParts } from '@/lib/text';
import { useFormatter, useToday } from '@/state/settings';
import { getAmountColor } from '@/theme';

import { ListRow } from '../ListRow';
import { ROW_STYLES } from './row-styles';
import { useCellMask } from './use-cell-mask';

interface PreviewRowItemProps {
  row: PreviewRow;
}

export function PreviewRowItem({ row }: PreviewRowItemProps) {
  const { formatAmount, formatDistance, formatTime } = useFormatter();
  const today = useToday();
  const maskCell = useCellMask();
  const { icon, color } = ROW_STYLES[row.status];
  const { amountCents = 0, distanceMiles = 0 } = row;

  if (row.reason) {
    return (
      <ListRow
        icon={icon}
        iconColor={color}
        title={`Row ${row.rowNumber}: ${maskCell(row.title)}`}
        subtitle={maskCell(row.reason)}
        subtitleColor={color}
      />
    );
  }
  return (
    <ListRow
      icon={icon}
      iconColor={color}
      title={row.title}
      subtitle={joinParts([
        row.status !== 'added' && `Row ${row.rowNumber}`,
        row.date && formatShortDate(row.date, today),
        row.startTime && formatTime(row.startTime),
        row.detail,
      ])}
      value={joinParts([
        amountCents !== 0 && formatAmount(amountCents),
        distanceMiles > 0 && formatDistance(distanceMiles),
      ])}
      valueColor={amountCents === 0 ? 'textPrimary' : getAmountColor(amountCents)}
    />
  );
}
