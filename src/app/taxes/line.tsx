import { useLocalSearchParams } from 'expo-router';

import { LockedScreen } from '@/components/taxes/LockedScreen';
import { TaxLineRecords } from '@/components/taxes/year/TaxLineRecords';
import { useYearParameter } from '@/state/taxes';
import { useHasFeature } from '@/state/tier';

export default function TaxLineScreen() {
  const { lineId } = useLocalSearchParams<{ lineId: string }>();
  const year = useYearParameter();
  return useHasFeature('taxYear') ? (
    <TaxLineRecords year={year} lineId={lineId} />
  ) : (
    <LockedScreen feature="taxYear" />
  );
}
