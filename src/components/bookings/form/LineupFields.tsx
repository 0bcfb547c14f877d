import { useState } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';

import type { Band } from '@/lib/band';
import { BOOKING_TYPE_LABELS, type BookingType } from '@/lib/booking';
import { getMemberRow, replaceLineup } from '@/lib/lineup-form';
import type { Person } from '@/lib/person';
import { openPersonPicker } from '@/state/people';
import { showToast } from '@/state/toast';

import { BandChips } from './BandChips';
import type { BookingFieldsProps } from './booking-form-props';
import { CutEditor } from './CutEditor';
import { useLineupPreview } from './use-lineup-preview';
import { FieldError } from '../../forms/FieldError';
import { FieldFrame } from '../../forms/FieldFrame';
import { ListRow } from '../../ListRow';
import { listOptions } from '../../options';
import { EvenSplitField } from '../../people/EvenSplitField';
import { RowGroup } from '../../RowGroup';
import { SegmentedControl } from '../../SegmentedControl';

export function LineupFields({ form }: BookingFieldsProps) {
  const { control, setValue } = form;
  const { fields, append, remove, replace, update } = useFieldArray({ control, name: 'lineup' });
  const [type, bandId] = useWatch({ control, name: ['type', 'bandId'] });
  const lineupError = useFormState({ control, name: 'lineup' }).errors.lineup;
  const { rows, split, cuts } = useLineupPreview(form);
  const [expandedPersonId, setExpandedPersonId] = useState<string | null>(null);

  function chooseBand(band: Band | null) {
    replace(replaceLineup(rows, band, split));
    setValue('bandId', band?.id ?? null, { shouldDirty: true });
    setValue('isSplitEvenly', band?.isSplitEvenly ?? false);
  }

  function chooseType(nextType: BookingType) {
    setValue('type', nextType, { shouldDirty: true });
    if (nextType === 'solo') chooseBand(null);
  }

  function pickNewPlayer(onPicked: (person: Person) => void) {
    openPersonPicker((person) => {
      setExpandedPersonId(person.id);
      if (rows.some((row) => row.personId === person.id))
        showToast({ message: `${person.name} is already playing.` });
      else onPicked(person);
    });
  }

  function addPlayer({ id, name }: Person) {
    append(getMemberRow({ personId: id, personName: name, shareBasisPoints: 0 }), { shouldFocus: false });
  }

  return (
    <>
      <FieldFrame label="Who’s playing">
        <SegmentedControl
          label="Who’s playing"
          options={listOptions(BOOKING_TYPE_LABELS)}
          value={type}
          onChange={chooseType}
        />
      </FieldFrame>
      {type !== 'solo' && <BandChips bandId={bandId} onChoose={chooseBand} />}
      <RowGroup>
        {fields.map((field, index) => {
          const row = rows[index] ?? field;
          const isExpanded = row.personId === expandedPersonId;
          return (
            <CutEditor
              key={field.id}
              form={form}
              index={index}
              row={row}
              amountCents={cuts[index]?.amountCents ?? 0}
              isSplitEvenly={split.isSplitEvenly}
              isExpanded={isExpanded || lineupError?.[index] !== undefined}
              onToggle={() => setExpandedPersonId(isExpanded ? null : row.personId)}
              onSubstitute={() =>
                pickNewPlayer(({ id, name }) => update(index, { ...row, personId: id, personName: name }))
              }
              onRemove={() => remove(index)}
            />
          );
        })}
        {type !== 'solo' && (
          <ListRow
            icon="user-plus"
            iconColor="person"
            title="Add someone"
            onPress={() => pickNewPlayer(addPlayer)}
          />
        )}
        {type !== 'solo' && rows.length > 0 && <EvenSplitField control={control} name="isSplitEvenly" />}
      </RowGroup>
      <FieldError message={lineupError?.root?.message ?? lineupError?.message} />
    </>
  );
}
