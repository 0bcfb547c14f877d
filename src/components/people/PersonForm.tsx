import { type Person, personFormSchema, type PersonInput } from '@/lib/person';
import { createPerson, editPerson } from '@/services/people';

import { FormScreen } from '../forms/FormScreen';
import { TextField } from '../forms/TextField';
import { useRecordForm } from '../forms/use-record-form';

interface PersonFormProps {
  /** Has no `id` when the person is new. */
  person: PersonInput & { id?: string };
  onSaved: (person: Person) => void;
}

export function PersonForm({ person, onSaved }: PersonFormProps) {
  const form = useRecordForm({
    schema: personFormSchema,
    defaultValues: person,
    saveRecord: (context, input) =>
      person.id ? editPerson(context, person.id, input) : createPerson(context, input),
    onSaved,
  });
  const { control } = form;

  return (
    <FormScreen title={person.id ? 'Edit person' : 'New person'} form={form} submitLabel="Save person">
      <TextField
        control={control}
        name="name"
        label="Name"
        content="name"
        autoFocus={!person.id}
        hasNextField
      />
      <TextField control={control} name="phone" label="Phone" content="phone" hasNextField />
      <TextField control={control} name="email" label="E-mail" content="email" />
    </FormScreen>
  );
}
