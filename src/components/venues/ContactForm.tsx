import { contactFormSchema, type ContactInput } from '@/lib/contact';
import { deleteContact, saveContact } from '@/services/contacts';
import { useAction } from '@/state/actions';
import { showToast } from '@/state/toast';

import { Button } from '../Button';
import { FormScreen } from '../forms/FormScreen';
import { TextField } from '../forms/TextField';
import { useRecordForm } from '../forms/use-record-form';

interface ContactFormProps {
  /** Has no `id` when the contact is new. */
  contact: ContactInput & { id?: string; venueId: string };
}

export function ContactForm({ contact }: ContactFormProps) {
  const form = useRecordForm({
    schema: contactFormSchema,
    defaultValues: contact,
    saveRecord: (context, input) => saveContact(context, { ...contact, ...input }),
  });
  const { control } = form;
  const { id } = contact;

  const [removeContact] = useAction(async (context, contactId: string) => {
    await deleteContact(context, contactId);
    form.closeForm();
    showToast({ message: 'Contact deleted', undoChange: () => saveContact(context, contact) });
  });

  return (
    <FormScreen title={id ? 'Edit contact' : 'New contact'} form={form} submitLabel="Save contact">
      <TextField control={control} name="name" label="Name" content="name" autoFocus={!id} hasNextField />
      <TextField
        control={control}
        name="role"
        label="Role"
        placeholder="Booker, owner, sound…"
        hasNextField
      />
      <TextField control={control} name="phone" label="Phone" content="phone" hasNextField />
      <TextField control={control} name="email" label="E-mail" content="email" />
      {id ? (
        <Button
          label="Delete contact"
          icon="trash-2"
          variant="destructive"
          onPress={() => removeContact(id)}
        />
      ) : null}
    </FormScreen>
  );
}
