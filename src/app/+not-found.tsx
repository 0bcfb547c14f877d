import { MissingRecord } from '@/components/screen/MissingRecord';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';

export default function NotFoundScreen() {
  return (
    <Screen header={<ScreenHeader />}>
      <MissingRecord recordLabel="page" />
    </Screen>
  );
}
