import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { create } from 'zustand';

import type { ImportSetup } from '@/lib/import/setup';
import { previewImport } from '@/services/import/import-file';
import { getLastImport } from '@/services/import/undo-import';

import { useServiceQuery } from './queries';
import { useServiceContext } from './service-context';
import { useTier } from './tier';

interface ImportState {
  setup: ImportSetup | null;
  /** Stands for `setup` in query keys, which could not hold a whole file. */
  revision: number;
  /** Of the preview or import that is running. */
  progressPercent: number;
}

/** The file that the import screens share. */
export const useImportStore = create<ImportState>(() => ({ setup: null, revision: 0, progressPercent: 0 }));

export function setImportSetup(setup: ImportSetup | null) {
  useImportStore.setState(({ revision }) => ({ setup, revision: revision + 1, progressPercent: 0 }));
}

/** Rounds to whole percents, so that a large file causes at most 100 renders. */
export function setImportProgress(fraction: number) {
  useImportStore.setState({ progressPercent: Math.floor(fraction * 100) });
}

export function useImportPreview(setup: ImportSetup, isEnabled: boolean) {
  const context = useServiceContext();
  return useQuery({
    queryKey: ['importPreview', useImportStore((state) => state.revision), useTier()],
    queryFn: ({ signal }) =>
      previewImport(context, setup, (fraction) => {
        if (signal.aborted) throw new Error('The import preview was cancelled.');
        setImportProgress(fraction);
      }),
    enabled: useIsFocused() && isEnabled,
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: 0,
  });
}

export function useLastImport() {
  return useServiceQuery(['lastImport'], getLastImport);
}
