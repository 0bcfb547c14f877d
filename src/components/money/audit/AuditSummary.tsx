import { router } from 'expo-router';

import { AUDIT_GROUP_LABELS, type AuditGroup, CASH_GROUPS, sumGroupCents } from '@/lib/books/audit';
import { summarizeAuditChecks } from '@/lib/books/audit-checks';
import type { CalendarMonth } from '@/lib/calendar-date';
import { formatCount, joinParts } from '@/lib/text';
import type { MonthlyAudit } from '@/services/money/audit';
import { useFormatter } from '@/state/settings';
import { getAmountColor } from '@/theme';

import { AmountLine } from '../../AmountLine';
import { Card } from '../../Card';
import { Divider } from '../../Divider';
import { Figure } from '../../Figure';
import { Column } from '../../Flex';
import { Notice } from '../../Notice';
import { SectionHeader } from '../../SectionHeader';
import { MileageRateNote } from '../MileageRateNote';

interface AuditSummaryProps {
  audit: MonthlyAudit;
  month: CalendarMonth;
}

export function AuditSummary({ audit, month }: AuditSummaryProps) {
  const { lines, checks, countedBookings } = audit;
  const { formatAmount } = useFormatter();
  const profitCount = countedBookings.filter((booking) => booking.totals.profitCents > 0).length;
  const lossCount = countedBookings.filter((booking) => booking.totals.profitCents < 0).length;
  const usedGroups = new Set(lines.map((line) => line.group));

  function renderGroup(group: AuditGroup) {
    const amountCents = sumGroupCents(lines, [group]);
    return (
      <AmountLine
        key={group}
        label={group === 'mileage' ? 'Mileage deduction, not cash' : AUDIT_GROUP_LABELS[group]}
        amount={formatAmount(amountCents)}
        color={group === 'cuts' ? 'person' : getAmountColor(amountCents)}
        onPress={() => router.push({ pathname: '/money/audit-lines', params: { month, group } })}
      />
    );
  }

  return (
    <>
      <Card>
        <Figure label="You made" amountCents={audit.madeCents} />
        <Column>
          {CASH_GROUPS.filter((group) => usedGroups.has(group)).map(renderGroup)}
          {usedGroups.has('mileage') && <Divider />}
          {usedGroups.has('mileage') && renderGroup('mileage')}
          <MileageRateNote entries={audit.entries} />
        </Column>
      </Card>
      {checks.length > 0 && (
        <Notice
          title={`${formatCount(checks.length, 'thing')} to check`}
          message={summarizeAuditChecks(checks)}
          onPress={() => router.push({ pathname: '/money/audit-checks', params: { month } })}
        />
      )}
      <SectionHeader
        title="Gig by gig"
        caption={joinParts([
          profitCount > 0 && `${profitCount} made money`,
          lossCount > 0 && `${lossCount} lost`,
        ])}
      />
    </>
  );
}
