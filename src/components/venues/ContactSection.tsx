import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import type { VenueDetail } from '@/services/venues';
import { spacing } from '@/theme';

import { Avatar } from '../Avatar';
import { ContactButtons } from '../ContactButtons';
import { Row } from '../Flex';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { SectionHeader } from '../SectionHeader';

/** The narrowest that a contact's name gets before its buttons move to the next line. */
const MIN_NAME_WIDTH = 150;

interface ContactSectionProps {
  venue: VenueDetail;
}

export function ContactSection({ venue }: ContactSectionProps) {
  function openContactForm(id?: string) {
    router.push({ pathname: '/venues/contact-form', params: { venueId: venue.id, id } });
  }

  return (
    <>
      <SectionHeader
        title="Contacts"
        action={{ label: 'Add', accessibilityLabel: 'Add contact', onPress: openContactForm }}
      />
      <RowGroup>
        {venue.contacts.map((contact) => (
          <Row key={contact.id} isWrapping>
            <View style={styles.name}>
              <ListRow
                leading={<Avatar name={contact.name} />}
                title={contact.name}
                subtitle={contact.role}
                hasChevron={false}
                onPress={() => openContactForm(contact.id)}
              />
            </View>
            <View style={styles.buttons}>
              <ContactButtons contact={contact} />
            </View>
          </Row>
        ))}
        {venue.contacts.length === 0 && (
          <ListRow
            icon="user-plus"
            iconColor="person"
            title="Who does the booking?"
            subtitle="Call, text or e-mail them in one tap"
            onPress={openContactForm}
          />
        )}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 1, flexBasis: MIN_NAME_WIDTH },
  buttons: { paddingVertical: spacing.sm },
});
