import { BandmateYearList } from '@/components/money/BandmateYearList';
import { CutPaymentsScreen } from '@/components/money/CutPaymentsScreen';

export default function BandmatePaymentsScreen() {
  return (
    <CutPaymentsScreen title="Bandmate payments">
      <BandmateYearList />
    </CutPaymentsScreen>
  );
}
