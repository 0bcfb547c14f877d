import { CutPaymentsScreen } from '@/components/money/CutPaymentsScreen';
import { OwedPeopleList } from '@/components/money/OwedPeopleList';

export default function YouOweScreen() {
  return (
    <CutPaymentsScreen title="You owe">
      <OwedPeopleList />
    </CutPaymentsScreen>
  );
}
