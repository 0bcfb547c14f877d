import { z } from 'zod';

import { FormScreen } from '@/components/forms/FormScreen';
import { TextField } from '@/components/forms/TextField';
import { useRecordForm } from '@/components/forms/use-record-form';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { percentOrZeroField } from '@/lib/fields';
import { formatPercentInput } from '@/lib/money';
import { setDefaultCommission } from '@/services/bookings/default-commission';
import { useSetting } from '@/state/settings';

const commissionFormSchema = z.object({ basisPoints: percentOrZeroField });

export default function CommissionFormScreen() {
  const form = useRecordForm({
    schema: commissionFormSchema,
    defaultValues: { basisPoints: formatPercentInput(useSetting('defaultCommissionBasisPoints') || null) },
    saveRecord: (context, { basisPoints }) => setDefaultCommission(context, basisPoints),
  });
  return (
    <FormScreen title="Default commission" form={form} submitLabel="Save">
      <TextField
        control={form.control}
        name="basisPoints"
        label="Manager or agent takes"
        content="decimal"
        placeholder="0"
        suffix="%"
        autoFocus
      />
      <RowGroup>
        <ListRow
          icon="calendar"
          iconColor="booked"
          title="Booked gigs follow this rate"
          subtitle="Unless you give a gig its own"
        />
        <ListRow
          icon="lock"
          iconColor="completed"
          title="Completed gigs keep theirs"
          subtitle="So your past books never change"
        />
        <ListRow
          icon="file-text"
          iconColor="expense"
          title="It’s logged as an expense"
          subtitle="Ready to deduct at tax time"
        />
      </RowGroup>
    </FormScreen>
  );
}
