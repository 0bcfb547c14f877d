import { router } from 'expo-router';
import { useState } from 'react';

import { IconButton } from '@/components/IconButton';
import { AuditSummary } from '@/components/money/audit/AuditSummary';
import { BookingResultRow } from '@/components/money/audit/BookingResultRow';
import { UpcomingResults } from '@/components/money/audit/UpcomingResults';
import { useMonthParam } from '@/components/money/audit/use-month-param';
import { PagedList } from '@/components/PagedList';
import { PeriodStepper } from '@/components/PeriodStepper';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { SuggestionRow } from '@/components/SuggestionRow';
import { shiftMonth } from '@/lib/calendar-date';
import { formatDate } from '@/lib/date-format';
import { useMonthlyAudit } from '@/state/money';

export default function MonthlyAuditScreen() {
  const [month, setMonth] = useState(useMonthParam());
  const { data: audit, status, refetch } = useMonthlyAudit(month);
  return (
    <Screen
      header={
        <ScreenHeader title="Monthly audit">
          <IconButton
            icon="download"
            label="Export this month"
            onPress={() => router.push({ pathname: '/taxes/exports', params: { month } })}
          />
        </ScreenHeader>
      }
    >
      <PagedList
        isGrouped
        query={{ items: audit?.countedBookings ?? [], status, refetch }}
        header={
          <>
            <PeriodStepper
              unit="month"
              title={formatDate(month, 'monthYear')}
              caption="By gig date, paid or not"
              onStep={(step) => setMonth(shiftMonth(month, step))}
            />
            {audit && <AuditSummary audit={audit} month={month} />}
          </>
        }
        renderItem={(booking) => <BookingResultRow booking={booking} />}
        emptyState={
          <SuggestionRow
            icon="calendar"
            iconColor="date"
            title={`No gigs played in ${formatDate(month, 'month')}`}
            subtitle="A gig counts here once it has started"
          />
        }
        footer={audit && <UpcomingResults bookings={audit.upcomingBookings} />}
      />
    </Screen>
  );
}
