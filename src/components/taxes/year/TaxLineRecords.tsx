import { formatCount } from '@/lib/text';
import { useTaxLineDetail } from '@/state/taxes';

import { LedgerRecordRow } from './LedgerRecordRow';
import { TaxLineCard } from './TaxLineCard';
import { PagedList } from '../../PagedList';
import { goBack } from '../../screen/navigation';
import { Screen } from '../../screen/Screen';
import { ScreenHeader } from '../../screen/ScreenHeader';
import { SectionHeader } from '../../SectionHeader';
import { StateMessage } from '../../StateMessage';

interface TaxLineRecordsProps {
  year: number;
  lineId: string;
}

export function TaxLineRecords({ year, lineId }: TaxLineRecordsProps) {
  const { data: line, status, refetch } = useTaxLineDetail(year, lineId);
  return (
    <Screen header={<ScreenHeader title={line?.label} />}>
      <PagedList
        isGrouped
        query={{ items: line?.records ?? [], status, refetch }}
        header={
          line && (
            <>
              <TaxLineCard line={line} year={year} />
              <SectionHeader title="By date paid" caption={formatCount(line.recordCount, 'record')} />
            </>
          )
        }
        renderItem={(record) => <LedgerRecordRow record={record} />}
        emptyState={
          <StateMessage
            icon="book-open"
            color="date"
            title="Nothing on this line"
            message={`No record of ${year} belongs here.`}
            action={{ label: 'Back to the tax year', onPress: goBack }}
          />
        }
      />
    </Screen>
  );
}
