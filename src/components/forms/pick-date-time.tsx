import type { ServiceContext } from '@/services/context';

import { type DateTimeRequest, InlinePickerSheet } from './InlinePickerSheet';
import { showPrompt } from '../overlays/prompts';

/** Opens the platform's picker. Resolves with the value, "" when it was cleared, or null when dismissed. */
export async function pickDateTime(
  { ports }: ServiceContext,
  request: DateTimeRequest,
): Promise<string | null> {
  const picker = ports.dateTimePicker;
  if (picker.presentation === 'dialog') return picker.openDialog(request);
  return showPrompt<string>((key, resolvePrompt) => (
    <InlinePickerSheet key={key} {...request} InlinePicker={picker.InlinePicker} onResolve={resolvePrompt} />
  ));
}
