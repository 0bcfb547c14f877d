import { useLocalSearchParams } from 'expo-router';

import { FigureCard } from '@/components/FigureCard';
import { ListRow } from '@/components/ListRow';
import { openAuditRecord } from '@/components/money/audit/open-audit-record';
import { useMonthParam } from '@/components/money/audit/use-month-param';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { StateMessage } from '@/components/StateMessage';
import { AUDIT_GROUP_LABELS, type AuditGroup } from '@/lib/books/audit';
import { sumAmountCents } from '@/lib/collections';
import { formatDate } from '@/lib/date-format';
import { formatCount } from '@/lib/text';
import { useMonthlyAudit } from '@/state/money';
import { useFormatter } from '@/state/settings';
import { getAmountColor } from '@/theme';

export default function AuditLinesScreen() {
  const { group = 'pay' } = useLocalSearchParams<{ group?: AuditGroup }>();
  const month = useMonthParam();
  const { data: audit, status, refetch } = useMonthlyAudit(month);
  const { formatAmount } = useFormatter();
  const lines = audit?.lines.filter((line) => line.group === group) ?? [];

  return (
    <Screen header={<ScreenHeader title={AUDIT_GROUP_LABELS[group]} />}>
      <PagedList
        isGrouped
        query={{ items: lines, status, refetch }}
        header={
          lines.length > 0 && (
            <FigureCard
              label={formatDate(month, 'monthYear')}
              amountCents={sumAmountCents(lines)}
              caption={formatCount(lines.length, 'line')}
            />
          )
        }
        renderItem={(line) => (
          <ListRow
            title={line.title}
            subtitle={formatDate(line.date, 'weekdayMonthDay')}
            value={formatAmount(line.amountCents)}
            valueColor={getAmountColor(line.amountCents)}
            hasChevron
            onPress={() => openAuditRecord(line)}
          />
        )}
        emptyState={
          <StateMessage
            icon="inbox"
            color="potential"
            title="Nothing here"
            message={`There’s none of this in ${formatDate(month, 'monthYear')}.`}
          />
        }
      />
    </Screen>
  );
}
