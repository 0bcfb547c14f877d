import { ContractorReport } from '@/components/taxes/contractors/ContractorReport';
import { LockedScreen } from '@/components/taxes/LockedScreen';
import { useYearParameter } from '@/state/taxes';
import { useHasFeature } from '@/state/tier';

export default function ContractorsScreen() {
  const year = useYearParameter();
  if (!useHasFeature('contractorSummaries')) return <LockedScreen feature="contractorSummaries" />;
  return <ContractorReport year={year} />;
}
