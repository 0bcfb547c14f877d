import { ImportReview } from '@/components/import/ImportReview';
import { NoFileScreen } from '@/components/import/NoFileScreen';
import { useImportStore } from '@/state/import';

export default function ImportPreviewScreen() {
  const setup = useImportStore((state) => state.setup);
  return setup ? <ImportReview setup={setup} /> : <NoFileScreen />;
}
