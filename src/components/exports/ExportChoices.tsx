import type { DateRange } from '@/lib/calendar-date';
import { formatCount } from '@/lib/text';
import { shareCsvExport } from '@/services/exports/csv-exports';
import { shareReport } from '@/services/exports/report-export';
import { useFormatter } from '@/state/settings';
import { useExportOverview } from '@/state/taxes';

import { LoadFailure } from '../LoadFailure';
import { LoadingState } from '../LoadingState';
import { RowGroup } from '../RowGroup';
import { SectionHeader } from '../SectionHeader';
import { StateMessage } from '../StateMessage';
import { ExportRow } from './ExportRow';
import { NetProfitCard } from '../taxes/NetProfitCard';

interface ExportChoicesProps {
  range: DateRange;
}

export function ExportChoices({ range }: ExportChoicesProps) {
  const { formatDistance } = useFormatter();
  const query = useExportOverview(range);
  if (query.isPending) return <LoadingState />;
  if (query.isError) return <LoadFailure onRetry={query.refetch} />;

  const { recordCount, bookingCount, trips, distanceMiles } = query.data;
  if (recordCount + bookingCount === 0) {
    return (
      <StateMessage
        icon="share"
        color="date"
        title="Nothing to export"
        message="There are no gigs or money in this period. Try another."
      />
    );
  }
  return (
    <>
      <NetProfitCard label="Net profit, by date paid" summary={query.data} />
      <RowGroup>
        <ExportRow
          icon="file-text"
          iconColor="accent"
          title="PDF report"
          subtitle="Schedule C and its records, by date paid"
          shareFile={(context) => shareReport(context, range)}
        />
      </RowGroup>
      <SectionHeader title="Spreadsheets" caption="CSV files" />
      <RowGroup>
        <ExportRow
          icon="book-open"
          iconColor="income"
          title="Books"
          subtitle={`${formatCount(recordCount - trips.length, 'record')}, by date paid`}
          shareFile={(context) => shareCsvExport(context, 'books', range)}
        />
        <ExportRow
          icon="mic"
          iconColor="booked"
          title="Gigs"
          subtitle={`${formatCount(bookingCount, 'gig')}, by gig date`}
          shareFile={(context) => shareCsvExport(context, 'gigs', range)}
        />
        <ExportRow
          icon="truck"
          iconColor="date"
          title="Mileage log"
          subtitle={`${formatCount(trips.length, 'trip')}, ${formatDistance(distanceMiles)}`}
          shareFile={(context) => shareCsvExport(context, 'mileage', range)}
        />
      </RowGroup>
    </>
  );
}
