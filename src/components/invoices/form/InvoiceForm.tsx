import { router } from 'expo-router';

import { getBookingName } from '@/lib/booking';
import { formatWeekdayDate } from '@/lib/date-format';
import {
  createInvoiceFormSchema,
  getDefaultInvoiceDates,
  getInvoiceFormValues,
  type InvoiceScope,
} from '@/lib/invoices/invoice-form';
import type { InvoiceDraft } from '@/services/invoices/invoice-draft';
import { saveInvoice } from '@/services/invoices/save-invoice';
import { useToday } from '@/state/settings';

import { FormScreen } from '../../forms/FormScreen';
import { TextField } from '../../forms/TextField';
import { useRecordForm } from '../../forms/use-record-form';
import { Notice } from '../../Notice';
import { goBack } from '../../screen/navigation';
import { RecordTitle } from '../../screen/RecordTitle';
import { SectionHeader } from '../../SectionHeader';
import { SenderRow } from '../SenderRow';
import { BalanceStat } from './BalanceStat';
import { ChargeFields } from './ChargeFields';
import { InvoiceDateFields } from './InvoiceDateFields';

interface InvoiceFormProps {
  draft: InvoiceDraft;
}

export function InvoiceForm({ draft }: InvoiceFormProps) {
  const { booking } = draft;
  const isNew = draft.openInvoice === undefined;
  const form = useRecordForm({
    schema: createInvoiceFormSchema(booking.payCents),
    defaultValues: getInvoiceFormValues(draft.input),
    saveRecord: (context, input) => saveInvoice(context, booking.id, input),
    onSaved: (id) => (isNew ? router.replace({ pathname: '/invoices/[id]', params: { id } }) : goBack()),
  });
  const { control } = form;
  const today = useToday();

  /** A date that still has its default follows the scope. */
  function changeScope(scope: InvoiceScope) {
    const previousDates = getDefaultInvoiceDates(form.getValues('scope'), booking.date, today);
    const nextDates = getDefaultInvoiceDates(scope, booking.date, today);
    for (const name of ['dueDate', 'reminderDate'] as const) {
      if (form.getValues(name) === previousDates[name]) form.setValue(name, nextDates[name]);
    }
    form.setValue('scope', scope, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormScreen
      title={isNew ? 'New invoice' : 'Edit invoice'}
      form={form}
      submitLabel="Save draft"
      summary={<BalanceStat control={control} draft={draft} />}
    >
      <RecordTitle title={getBookingName(booking)} subtitle={formatWeekdayDate(booking.date, today)} />
      {booking.status === 'cancelled' && (
        <Notice title="This gig is cancelled" message="Un-cancel it to invoice it." />
      )}
      <SenderRow />
      <TextField control={control} name="billToName" label="Bill to" content="name" hasNextField />
      <TextField control={control} name="billToAddress" label="Their address or e-mail" content="notes" />
      <SectionHeader title="Charges" />
      <ChargeFields control={control} draft={draft} onScopeChange={changeScope} />
      <SectionHeader title="Details" />
      <InvoiceDateFields control={control} />
      <TextField
        control={control}
        name="number"
        label="Invoice number"
        content="name"
        inputProps={{ autoCapitalize: 'characters' }}
        hint="The next invoice counts on from this one."
      />
      <TextField
        control={control}
        name="note"
        label="Note"
        content="notes"
        placeholder="Thanks for the booking!"
      />
    </FormScreen>
  );
}
