import { FormScreen } from '@/components/forms/FormScreen';
import { TextField } from '@/components/forms/TextField';
import { useRecordForm } from '@/components/forms/use-record-form';
import { Text } from '@/components/Text';
import { invoiceSenderFormSchema } from '@/lib/invoices/invoice-sender';
import { updateSettings } from '@/services/settings';
import { useSetting } from '@/state/settings';

export default function SenderFormScreen() {
  const sender = useSetting('invoiceSender');
  const form = useRecordForm({
    schema: invoiceSenderFormSchema,
    defaultValues: sender,
    saveRecord: (context, invoiceSender) => updateSettings(context, { invoiceSender }),
  });
  const { control } = form;

  return (
    <FormScreen title="Your details" form={form} submitLabel="Save details">
      <Text color="textSecondary">These go on every invoice you send from now on.</Text>
      <TextField
        control={control}
        name="name"
        label="Your name or act"
        content="name"
        autoFocus={sender.name === ''}
        hasNextField
      />
      <TextField control={control} name="email" label="E-mail" content="email" hasNextField />
      <TextField control={control} name="phone" label="Phone" content="phone" hasNextField />
      <TextField control={control} name="address" label="Address" content="notes" />
      <TextField
        control={control}
        name="paymentInstructions"
        label="How to pay you"
        content="notes"
        placeholder="Who checks go to, your Zelle or Venmo…"
      />
    </FormScreen>
  );
}
