import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

import type { ImportSetup } from '@/lib/import/setup';
import { ITEMS_PER_SLICE } from '@/lib/import/slices';
import { importFile } from '@/services/import/import-file';
import { useAction } from '@/state/actions';
import { setImportProgress, useImportPreview } from '@/state/import';

import { playSuccessHaptic } from '../haptics';
import { LoadFailure } from '../LoadFailure';
import { FileSummaryCard } from './FileSummaryCard';
import { ImportButton } from './ImportButton';
import { ImportProgress } from './ImportProgress';
import { PreviewList } from './PreviewList';
import { goBack } from '../screen/navigation';
import { Screen } from '../screen/Screen';
import { ScreenHeader } from '../screen/ScreenHeader';
import { ScrollBody } from '../screen/ScrollBody';

interface ImportReviewProps {
  setup: ImportSetup;
}

export function ImportReview({ setup }: ImportReviewProps) {
  const navigation = useNavigation();
  const isCommittedRef = useRef(false);
  const [isDone, setIsDone] = useState(false);
  const [runImport, isRunning] = useAction(async (context) => {
    setImportProgress(0);
    await importFile(context, setup, setImportProgress);
    isCommittedRef.current = true;
    setIsDone(true);
    playSuccessHaptic();
    goBack();
  }, 'The import didn’t finish, so nothing was added. Try again.');

  // Every other screen would wait for the import's transaction.
  usePreventRemove(isRunning, ({ data }) => {
    if (isCommittedRef.current) navigation.dispatch(data.action);
  });

  const isImporting = isRunning || isDone;
  const { data: preview, isError, isPlaceholderData, refetch } = useImportPreview(setup, !isImporting);
  // A small file is checked again at once, so its previous preview stays instead of a flash of progress.
  const isOutdated = isPlaceholderData && setup.rows.length > ITEMS_PER_SLICE;
  const header = <ScreenHeader title="Review import" />;

  if (preview && !isImporting && !isError && !isOutdated) {
    return (
      <Screen header={header} footer={<ImportButton preview={preview} onImport={runImport} />}>
        <PreviewList setup={setup} preview={preview} />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <ScrollBody>
        <FileSummaryCard setup={setup} />
        {isImporting && (
          <ImportProgress label="Importing" message="Keep Showtally open. It adds all of the rows or none." />
        )}
        {!isImporting && isError && <LoadFailure onRetry={refetch} />}
        {!isImporting && !isError && <ImportProgress label="Checking rows" message="Nothing is added yet." />}
      </ScrollBody>
    </Screen>
  );
}
