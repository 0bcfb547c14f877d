import { getVenueFormValues, type Venue, VENUE_STATUS_LABELS, venueFormSchema } from '@/lib/venue';
import { createVenue, editVenue } from '@/services/venues';

import { AmountField } from '../forms/AmountField';
import { FieldRow } from '../forms/FieldRow';
import { FormScreen } from '../forms/FormScreen';
import { SelectField } from '../forms/SelectField';
import { SwitchField } from '../forms/SwitchField';
import { TextField } from '../forms/TextField';
import { useRecordForm } from '../forms/use-record-form';
import { listOptions } from '../options';
import { RowGroup } from '../RowGroup';

interface VenueFormProps {
  /** Has no `id` when the venue is new. */
  venue: Partial<Venue>;
  onSaved: (venue: Venue) => void;
}

export function VenueForm({ venue, onSaved }: VenueFormProps) {
  const form = useRecordForm({
    schema: venueFormSchema,
    defaultValues: getVenueFormValues(venue),
    saveRecord: (context, input) =>
      venue.id ? editVenue(context, venue.id, input) : createVenue(context, input),
    onSaved,
  });
  const { control } = form;

  return (
    <FormScreen title={venue.id ? 'Edit venue' : 'New venue'} form={form} submitLabel="Save venue">
      <TextField
        control={control}
        name="name"
        label="Name"
        content="name"
        placeholder="Bar, club, theater or event"
        autoFocus={!venue.name}
        hasNextField
      />
      <TextField
        control={control}
        name="address"
        label="Address"
        content="name"
        placeholder="Street, town, state"
        hint="For the map, directions, drive time and weather."
        hasNextField
      />
      <FieldRow>
        <AmountField control={control} name="typicalPayCents" label="Usual pay" />
        <SelectField
          control={control}
          name="status"
          label="Status"
          options={listOptions(VENUE_STATUS_LABELS)}
        />
      </FieldRow>
      <RowGroup>
        <SwitchField
          control={control}
          name="isOutdoor"
          label="Outdoor stage"
          hint="Shows the weather at showtime"
          icon="sun"
          iconColor="date"
        />
      </RowGroup>
      <TextField
        control={control}
        name="notes"
        label="Notes"
        content="notes"
        placeholder="Load-in, parking, house PA…"
      />
    </FormScreen>
  );
}
