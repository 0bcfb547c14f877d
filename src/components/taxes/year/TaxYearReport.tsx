import { router } from 'expo-router';

import { useTaxYear } from '@/state/taxes';

import { ScheduleSection } from './ScheduleSection';
import { UnsettledSection } from './UnsettledSection';
import { Button } from '../../Button';
import { QueryContent } from '../../QueryContent';
import { Screen } from '../../screen/Screen';
import { ScreenHeader } from '../../screen/ScreenHeader';
import { ScrollBody } from '../../screen/ScrollBody';
import { NetProfitCard } from '../NetProfitCard';
import { TaxYearStepper } from '../TaxYearStepper';

interface TaxYearReportProps {
  year: number;
}

export function TaxYearReport({ year }: TaxYearReportProps) {
  const query = useTaxYear(year);
  const exportButton = query.isSuccess && query.data.recordCount > 0 && (
    <Button
      label={`Export ${year}`}
      icon="share"
      isFlexible
      onPress={() => router.push({ pathname: '/taxes/exports', params: { year } })}
    />
  );

  return (
    <Screen header={<ScreenHeader title="Tax year" />} footer={exportButton}>
      <ScrollBody>
        <TaxYearStepper year={year} />
        <QueryContent query={query}>
          {(taxYear) => (
            <>
              {taxYear.recordCount > 0 && <NetProfitCard label="Net profit" summary={taxYear} />}
              {taxYear.unsettledCount > 0 && <UnsettledSection taxYear={taxYear} />}
              <ScheduleSection taxYear={taxYear} />
            </>
          )}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}
