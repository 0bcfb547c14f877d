import { StyleSheet } from 'react-native';

import { UserError } from '@/lib/errors';
import type { PasteFormValues, PasteInput } from '@/lib/setlists/paste/paste-form';
import { joinParts } from '@/lib/text';
import { useAction } from '@/state/actions';

import { Button } from '../../Button';
import { FormScreen } from '../../forms/FormScreen';
import { TextField } from '../../forms/TextField';
import type { RecordForm } from '../../forms/use-record-form';
import { Text } from '../../Text';

const EXAMPLE_LIST =
  'Set 1\n1. Shenandoah\n2. St. Louis Blues - W. C. Handy 4:45\n\nEncore\n- The Parting Glass (Em)';

interface PasteTextFormProps {
  form: RecordForm<PasteFormValues, PasteInput>;
}

export function PasteTextForm({ form }: PasteTextFormProps) {
  const [pasteClipboard] = useAction(async ({ ports }) => {
    const clipboardText = await ports.clipboard.readText();
    if (clipboardText.trim() === '')
      throw new UserError(
        'The clipboard is empty, or pasting wasn’t allowed. Copy your list, or type it in.',
      );
    form.setValue('list', joinParts([form.getValues('list').trimEnd(), clipboardText], '\n'), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }, 'The clipboard couldn’t be read. Paste into the box instead.');

  return (
    <FormScreen title="Paste a list" form={form} submitLabel="Preview">
      <Text color="textSecondary">
        Copy a list from your notes, a message or a spreadsheet. You’ll check the songs before anything is
        saved.
      </Text>
      <Button label="Paste from clipboard" icon="clipboard" variant="secondary" onPress={pasteClipboard} />
      <TextField
        control={form.control}
        name="list"
        label="Your list"
        content="notes"
        placeholder={EXAMPLE_LIST}
        hint="One song on each line. Numbers, bullets, artists, keys, lengths and set headings are understood."
        inputProps={{ autoCorrect: false, style: styles.input }}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 180 },
});
