import { useLocalSearchParams } from 'expo-router';

import { Button } from '@/components/Button';
import { DateField } from '@/components/forms/DateField';
import { FormScreen } from '@/components/forms/FormScreen';
import { TextField } from '@/components/forms/TextField';
import { useRecordForm } from '@/components/forms/use-record-form';
import { dateField } from '@/lib/fields';
import type { MileageRate } from '@/lib/mileage';
import { formatCentsPerMile, mileageRateFormSchema } from '@/lib/taxes/mileage-rate-form';
import { deleteMileageRate, saveMileageRate } from '@/services/taxes/mileage-rates';
import { useAction } from '@/state/actions';
import { useMileageRates, useSetting, useToday } from '@/state/settings';
import { showToast } from '@/state/toast';

export default function MileageRateFormScreen() {
  const parameters = useLocalSearchParams<{ startDate?: string }>();
  const startDate = dateField.catch(useToday()).parse(parameters.startDate);
  const customRates = useSetting('customMileageRates');
  const existingRate = useMileageRates().find((rate) => rate.startDate === startDate);

  const form = useRecordForm({
    schema: mileageRateFormSchema,
    defaultValues: { startDate, tenthCentsPerMile: existingRate ? formatCentsPerMile(existingRate) : '' },
    saveRecord: (context, rate) => saveMileageRate(context, rate, startDate),
  });
  const [removeRate] = useAction(async (context, rate: MileageRate) => {
    await deleteMileageRate(context, rate.startDate);
    form.closeForm();
    showToast({ message: 'Rate removed', undoChange: () => saveMileageRate(context, rate) });
  });

  return (
    <FormScreen title="Mileage rate" form={form} submitLabel="Save rate">
      <TextField
        control={form.control}
        name="tenthCentsPerMile"
        label="Cents per mile"
        content="decimal"
        suffix="¢"
        autoFocus={!existingRate}
      />
      <DateField
        control={form.control}
        name="startDate"
        label="From"
        hint="Applies until the next rate, also to trips you’ve already logged."
      />
      {existingRate && customRates.includes(existingRate) && (
        <Button
          label="Remove this rate"
          icon="trash-2"
          variant="destructive"
          onPress={() => removeRate(existingRate)}
        />
      )}
    </FormScreen>
  );
}
