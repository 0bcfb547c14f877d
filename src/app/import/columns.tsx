import { Button } from '@/components/Button';
import { ColumnList } from '@/components/import/ColumnList';
import { NoFileScreen } from '@/components/import/NoFileScreen';
import { goBack } from '@/components/screen/navigation';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { useImportStore } from '@/state/import';

export default function ImportColumnsScreen() {
  const setup = useImportStore((state) => state.setup);
  if (!setup) return <NoFileScreen />;
  return (
    <Screen
      header={<ScreenHeader title="Columns" />}
      footer={<Button isFlexible label="Done" onPress={goBack} />}
    >
      <ColumnList setup={setup} />
    </Screen>
  );
}
