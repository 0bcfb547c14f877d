import { useLocalSearchParams } from 'expo-router';

import { RecordLoader } from '@/components/screen/RecordLoader';
import { ContactForm } from '@/components/venues/ContactForm';
import { getContact } from '@/services/contacts';
import { useInitialValuesQuery } from '@/state/queries';

export default function ContactFormScreen() {
  const { id, venueId } = useLocalSearchParams<{ id?: string; venueId: string }>();
  const query = useInitialValuesQuery(async (context) =>
    id ? getContact(context, id) : { venueId, name: '', role: '', phone: '', email: '' },
  );
  return (
    <RecordLoader query={query} recordLabel="contact">
      {(contact) => <ContactForm contact={contact} />}
    </RecordLoader>
  );
}
