import { LockedScreen } from '@/components/taxes/LockedScreen';
import { TaxYearReport } from '@/components/taxes/year/TaxYearReport';
import { useYearParameter } from '@/state/taxes';
import { useHasFeature } from '@/state/tier';

export default function TaxYearScreen() {
  const year = useYearParameter();
  return useHasFeature('taxYear') ? <TaxYearReport year={year} /> : <LockedScreen feature="taxYear" />;
}
