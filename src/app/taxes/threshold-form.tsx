import { AmountField } from '@/components/forms/AmountField';
import { FormScreen } from '@/components/forms/FormScreen';
import { useRecordForm } from '@/components/forms/use-record-form';
import { Notice } from '@/components/Notice';
import { formatAmountInput } from '@/lib/money';
import { getContractorThreshold, thresholdFormSchema } from '@/lib/taxes/contractors';
import { saveContractorThreshold } from '@/services/taxes/contractors';
import { useSetting } from '@/state/settings';
import { useYearParameter } from '@/state/taxes';

export default function ThresholdFormScreen() {
  const year = useYearParameter();
  const threshold = getContractorThreshold(year, useSetting('contractorThresholdCentsByYear'));
  const form = useRecordForm({
    schema: thresholdFormSchema,
    defaultValues: { amountCents: formatAmountInput(threshold.amountCents) },
    saveRecord: (context, { amountCents }) => saveContractorThreshold(context, year, amountCents),
  });

  return (
    <FormScreen title="1099 threshold" form={form} submitLabel="Save threshold">
      <AmountField
        control={form.control}
        name="amountCents"
        label={`Threshold for ${year}`}
        hint="Anyone you paid this much or more gets flagged."
      />
      <Notice
        icon="info"
        color="booked"
        title="Where to find it"
        message="The IRS adjusts the threshold for inflation from 2027 on. It’s in each year’s instructions for Form 1099-NEC."
      />
    </FormScreen>
  );
}
