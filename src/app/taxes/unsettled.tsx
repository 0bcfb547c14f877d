import { LockedScreen } from '@/components/taxes/LockedScreen';
import { UnsettledList } from '@/components/taxes/year/UnsettledList';
import { useYearParameter } from '@/state/taxes';
import { useHasFeature } from '@/state/tier';

export default function UnsettledBookingsScreen() {
  const year = useYearParameter();
  return useHasFeature('taxYear') ? <UnsettledList year={year} /> : <LockedScreen feature="taxYear" />;
}
