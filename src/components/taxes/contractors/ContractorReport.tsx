import { router } from 'expo-router';

import { shareContractorExport } from '@/services/exports/contractor-export';
import { useAction } from '@/state/actions';
import { useContractorSummary } from '@/state/taxes';

import { ExpenseLaborNotice } from './ExpenseLaborNotice';
import { Button } from '../../Button';
import { SHARE_FAILURE_MESSAGE } from '../../exports/share-failure';
import { showPrompt } from '../../overlays/prompts';
import { PagedList } from '../../PagedList';
import { Screen } from '../../screen/Screen';
import { ScreenHeader } from '../../screen/ScreenHeader';
import { StateMessage } from '../../StateMessage';
import { TaxYearStepper } from '../TaxYearStepper';
import { type ContractorExportChoice, ContractorExportSheet } from './ContractorExportSheet';
import { ContractorOverview } from './ContractorOverview';
import { ContractorRow } from './ContractorRow';

interface ContractorReportProps {
  year: number;
}

export function ContractorReport({ year }: ContractorReportProps) {
  const { data: summary, status, refetch } = useContractorSummary(year);
  const contractors = summary?.contractors ?? [];

  const [exportSummary] = useAction(async (context) => {
    const choice = await showPrompt<ContractorExportChoice>((key, resolvePrompt) => (
      <ContractorExportSheet key={key} year={year} onResolve={resolvePrompt} />
    ));
    if (choice) await shareContractorExport(context, { ...choice, year });
  }, SHARE_FAILURE_MESSAGE);

  return (
    <Screen
      header={<ScreenHeader title="1099 summaries" />}
      footer={
        contractors.length > 0 && (
          <Button label={`Export ${year}`} icon="share" isFlexible onPress={exportSummary} />
        )
      }
    >
      <PagedList
        isGrouped
        query={{ items: contractors, status, refetch }}
        header={
          <>
            <TaxYearStepper year={year} />
            {summary && contractors.length > 0 && <ContractorOverview summary={summary} />}
          </>
        }
        footer={summary && <ExpenseLaborNotice summary={summary} />}
        renderItem={(contractor) => <ContractorRow contractor={contractor} />}
        emptyState={
          <StateMessage
            icon="users"
            color="person"
            title={`No bandmates paid in ${year}`}
            message="Mark their cuts paid, and each one’s total adds up here."
            action={{ label: 'See your bandmates', onPress: () => router.push('/people') }}
          />
        }
      />
    </Screen>
  );
}
