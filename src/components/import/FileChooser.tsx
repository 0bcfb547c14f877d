import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { UserError } from '@/lib/errors';
import { findImportKind, IMPORT_KINDS, type ImportKind } from '@/lib/import/kinds';
import { pickImportFile } from '@/services/import/import-file';
import { useAction } from '@/state/actions';
import { setImportSetup } from '@/state/import';

import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { RowGroup } from '../RowGroup';
import { SectionHeader } from '../SectionHeader';
import { KIND_STYLES } from './kind-styles';

/** Opens the file picker for one kind of record, then the preview. The route's `kind` is listed first. */
export function FileChooser() {
  const firstKind = findImportKind(useLocalSearchParams<{ kind?: string }>().kind) ?? IMPORT_KINDS[0];
  const [chosenKind, setChosenKind] = useState<ImportKind | null>(null);
  // The message says how to save the file again, so it stays longer than a toast would.
  const [refusalMessage, setRefusalMessage] = useState('');

  const [chooseFile, isReading] = useAction(async (context, kind: ImportKind) => {
    setChosenKind(kind);
    setRefusalMessage('');
    const setup = await pickImportFile(context, kind).catch((error: unknown) => {
      if (!(error instanceof UserError)) throw error;
      setRefusalMessage(error.message);
      AccessibilityInfo.announceForAccessibility(error.message);
    });
    if (!setup) return;
    setImportSetup(setup);
    router.push('/import/preview');
  }, 'That file couldn’t be opened. Try again.');

  return (
    <>
      {refusalMessage !== '' && (
        <Notice color="expense" title="That file can’t be imported" message={refusalMessage} />
      )}
      <SectionHeader title="What’s in your file?" />
      <RowGroup>
        {[...new Set([firstKind, ...IMPORT_KINDS])].map((kind) => {
          const { label, description, icon, color } = KIND_STYLES[kind];
          const isBusy = isReading && kind === chosenKind;
          return (
            <ListRow
              key={kind}
              icon={isBusy ? 'loader' : icon}
              iconColor={color}
              title={label}
              subtitle={isBusy ? 'Opening your file…' : description}
              onPress={() => chooseFile(kind)}
            />
          );
        })}
      </RowGroup>
    </>
  );
}
