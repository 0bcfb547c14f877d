import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { SAVE_CANCELLED, useRecordForm } from '@/components/forms/use-record-form';
import { PastePreview } from '@/components/setlists/paste/PastePreview';
import { PasteTextForm } from '@/components/setlists/paste/PasteTextForm';
import { DEFAULT_PASTE_FORM_VALUES, pasteFormSchema, type PasteInput } from '@/lib/setlists/paste/paste-form';
import { formatCount } from '@/lib/text';
import type { ServiceContext } from '@/services/context';
import { importPastedList, type PasteResult } from '@/services/setlists/paste-import';
import { showToast } from '@/state/toast';

function openResult({ setlistId, newSongCount }: PasteResult) {
  if (setlistId) router.replace({ pathname: '/setlists/[id]', params: { id: setlistId } });
  else router.dismissTo('/setlists?view=songs');
  showToast({
    message:
      newSongCount > 0
        ? `${formatCount(newSongCount, 'new song')} in your library`
        : 'Every song was already in your library',
  });
}

/** One form in two steps: the first submit opens the preview, and the second imports. */
export default function PasteScreen() {
  const { bookingId } = useLocalSearchParams<{ bookingId?: string }>();
  const [previewedList, setPreviewedList] = useState<PasteInput['list'] | null>(null);

  async function submitStep(context: ServiceContext, input: PasteInput) {
    if (previewedList) return importPastedList(context, input, bookingId);
    Keyboard.dismiss();
    setPreviewedList(input.list);
    return SAVE_CANCELLED;
  }
  const form = useRecordForm({
    schema: pasteFormSchema,
    defaultValues: DEFAULT_PASTE_FORM_VALUES,
    saveRecord: submitStep,
    onSaved: openResult,
  });

  function returnToText() {
    // A line's id is its index, which an edit of the text changes.
    form.setValue('skippedLineIds', []);
    setPreviewedList(null);
  }

  if (!previewedList) return <PasteTextForm form={form} />;
  return <PastePreview form={form} list={previewedList} bookingId={bookingId} onEditText={returnToText} />;
}
