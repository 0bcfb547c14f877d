import { useWatch } from 'react-hook-form';

import {
  calculateGrossCents,
  getPaymentFields,
  getPaymentFormValues,
  paymentFormSchema,
} from '@/lib/books/payment-form';
import { calculateShareCents, formatAmountInput, formatPercent, parseAmountCents } from '@/lib/money';
import type { Payment } from '@/lib/payment';
import type { ServiceContext } from '@/services/context';
import type { PaymentDraft } from '@/services/money/payment-draft';
import { useAction } from '@/state/actions';
import { useFormatter, useSetting } from '@/state/settings';
import { showToast } from '@/state/toast';

import { Button } from '../Button';
import { PAYMENT_METHOD_OPTIONS } from './mark-paid';
import { AmountField } from '../forms/AmountField';
import { DateField } from '../forms/DateField';
import { AMOUNT_AND_DATE_WEIGHTS, FieldRow } from '../forms/FieldRow';
import { FormScreen } from '../forms/FormScreen';
import { SelectField } from '../forms/SelectField';
import { SwitchField } from '../forms/SwitchField';
import { useRecordForm } from '../forms/use-record-form';
import { RowGroup } from '../RowGroup';
import { RecordTitle } from '../screen/RecordTitle';

type PaymentService<Record> = (context: ServiceContext, payment: Record) => Promise<unknown>;

interface PaymentFormProps<Record extends Payment> {
  title: string;
  draft: PaymentDraft<Record>;
  refundHint: string;
  savePayment: PaymentService<Record>;
  deletePayment: PaymentService<Record>;
  restorePayment: PaymentService<Record>;
}

/** The form of money received for a gig, and of money paid to a bandmate. */
export function PaymentForm<Record extends Payment>(props: PaymentFormProps<Record>) {
  const { title, draft, refundHint, savePayment, deletePayment, restorePayment } = props;
  const { payment, balanceCents, commissionBasisPoints } = draft;
  const { formatAmount } = useFormatter();
  // A focused field reveals its amount.
  const isPrivacyModeOn = useSetting('isPrivacyModeOn');
  const form = useRecordForm({
    schema: paymentFormSchema,
    defaultValues: getPaymentFormValues(payment),
    saveRecord: (context, input) => savePayment(context, { ...payment, ...getPaymentFields(input, draft) }),
  });
  const { control } = form;
  const [amountText, isNetOfCommission] = useWatch({ control, name: ['amountCents', 'isNetOfCommission'] });
  const commissionHint = isNetOfCommission
    ? `Recorded as ${formatAmount(calculateGrossCents(parseAmountCents(amountText) ?? 0, draft))}, with the commission as an expense`
    : 'Turn on if this is what was left after it';

  /** An amount that the user has not changed keeps recording the same payment. */
  function convertSuggestedAmount(isNet: boolean) {
    const grossCents = Math.abs(payment.amountCents);
    const netCents = grossCents - calculateShareCents(grossCents, commissionBasisPoints);
    if (parseAmountCents(amountText) === (isNet ? grossCents : netCents)) {
      form.setValue('amountCents', formatAmountInput(isNet ? netCents : grossCents));
    }
  }

  const [removePayment] = useAction(async (context) => {
    await deletePayment(context, payment);
    form.closeForm();
    showToast({ message: 'Payment deleted', undoChange: () => restorePayment(context, payment) });
  });

  return (
    <FormScreen title={title} form={form} submitLabel="Save payment">
      <RecordTitle
        title={draft.partyName}
        subtitle={balanceCents > 0 ? `${formatAmount(balanceCents)} still owed` : 'Nothing more is owed'}
      />
      <FieldRow weights={AMOUNT_AND_DATE_WEIGHTS}>
        <AmountField
          control={control}
          name="amountCents"
          label="Amount"
          autoFocus={draft.isNew && !isPrivacyModeOn}
        />
        <DateField control={control} name="date" label="Paid on" />
      </FieldRow>
      <SelectField control={control} name="method" label="Paid by" options={PAYMENT_METHOD_OPTIONS} />
      <RowGroup>
        {commissionBasisPoints > 0 && (
          <SwitchField
            control={control}
            name="isNetOfCommission"
            label={`Agent kept their ${formatPercent(commissionBasisPoints)}`}
            hint={commissionHint}
            onEdited={convertSuggestedAmount}
            icon="percent"
            iconColor="expense"
          />
        )}
        <SwitchField
          control={control}
          name="isRefund"
          label="This is a refund"
          hint={refundHint}
          icon="corner-up-left"
          iconColor="date"
        />
      </RowGroup>
      {!draft.isNew && (
        <Button label="Delete payment" icon="trash-2" variant="destructive" onPress={removePayment} />
      )}
    </FormScreen>
  );
}
