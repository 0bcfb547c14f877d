import { ListRow, type ListRowProps } from '@/components/ListRow';
import { openAuditRecord } from '@/components/money/audit/open-audit-record';
import { useMonthParam } from '@/components/money/audit/use-month-param';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { StateMessage } from '@/components/StateMessage';
import type { AuditCheck, AuditCheckKind } from '@/lib/books/audit-checks';
import { formatDate } from '@/lib/date-format';
import { joinParts } from '@/lib/text';
import { useAction } from '@/state/actions';
import { useMonthlyAudit } from '@/state/money';
import { openNewEntryForm } from '@/state/money-entries';
import { useFormatter } from '@/state/settings';

const CHECK_STYLES: Record<AuditCheckKind, Pick<ListRowProps, 'icon' | 'iconColor' | 'subtitle'>> = {
  unpaidBooking: { icon: 'clock', iconColor: 'expense', subtitle: 'Not paid yet' },
  duplicate: { icon: 'copy', iconColor: 'contacted', subtitle: 'Entered twice?' },
  missingMiles: { icon: 'truck', iconColor: 'date', subtitle: 'No miles logged' },
  missingReceipt: { icon: 'camera', iconColor: 'potential', subtitle: 'No receipt' },
};

export default function AuditChecksScreen() {
  const month = useMonthParam();
  const { data: audit, status, refetch } = useMonthlyAudit(month);
  const { formatAmount } = useFormatter();

  const [openCheck] = useAction(async (context, check: AuditCheck) => {
    if (check.kind === 'missingMiles')
      await openNewEntryForm(context, { kind: 'mileage', bookingId: check.recordId });
    else openAuditRecord(check);
  });

  return (
    <Screen header={<ScreenHeader title={`To check in ${formatDate(month, 'month')}`} />}>
      <PagedList
        isGrouped
        query={{ items: audit?.checks ?? [], status, refetch }}
        renderItem={(check) => (
          <ListRow
            {...CHECK_STYLES[check.kind]}
            title={check.title}
            subtitle={joinParts([formatDate(check.date, 'monthDay'), CHECK_STYLES[check.kind].subtitle])}
            value={check.amountCents === 0 ? undefined : formatAmount(check.amountCents)}
            hasChevron
            onPress={() => openCheck(check)}
          />
        )}
        emptyState={
          <StateMessage
            icon="check-circle"
            color="income"
            title="This month is clean"
            message="Every gig is paid and has its miles, and every expense has a receipt."
          />
        }
      />
    </Screen>
  );
}
