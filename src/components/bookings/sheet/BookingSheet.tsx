import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { StyleSheet } from 'react-native';

import { shareBookingWithBand } from '@/services/bookings/tell-band';
import { useAction } from '@/state/actions';
import { spacing } from '@/theme';

import type { BookingProps } from './booking-props';
import { BookingBadges } from './BookingBadges';
import { BookingDetails } from './BookingDetails';
import { BookingFooterButtons } from './BookingFooterButtons';
import { BookingHeader } from './BookingHeader';
import { EntrySection } from './EntrySection';
import { LineupSection } from './LineupSection';
import { PaymentSection } from './PaymentSection';
import { TakeCard } from './TakeCard';
import { ActionTile } from '../../ActionTile';
import { CalendarTile } from '../../calendar-export/CalendarTile';
import { Column, Row } from '../../Flex';
import { InvoiceTile } from '../../invoices/InvoiceTile';
import { NotesCard } from '../../NotesCard';
import { ToastHost } from '../../overlays/ToastHost';
import { ReminderAccessOffer } from '../../reminders/ReminderAccessOffer';
import { goBack } from '../../screen/navigation';
import { ScreenFooter } from '../../screen/ScreenFooter';
import { BookingSetlistCard } from '../../setlists/BookingSetlistCard';
import { SetlistTile } from '../../setlists/SetlistTile';
import { TravelCards } from '../../travel/TravelCards';

export function BookingSheet({ booking }: BookingProps) {
  const [tellBand] = useAction(
    (context) => shareBookingWithBand(context, booking),
    'The details couldn’t be shared.',
  );
  return (
    <Column isFlexible onAccessibilityEscape={goBack}>
      <BookingHeader booking={booking} />
      <ReminderAccessOffer booking={booking} />
      <Column isFlexible>
        <BottomSheetScrollView>
          <Column gap="md" style={styles.body}>
            <BookingBadges booking={booking} />
            <TravelCards booking={booking} />
            <TakeCard booking={booking} />
            <LineupSection booking={booking} />
            <Row gap="sm" align="stretch">
              <SetlistTile booking={booking} />
              <InvoiceTile booking={booking} />
              <CalendarTile booking={booking} />
              <ActionTile
                label={booking.type === 'solo' ? 'Share' : 'Tell band'}
                icon="share"
                color="person"
                onPress={tellBand}
              />
            </Row>
            <BookingSetlistCard booking={booking} />
            <PaymentSection booking={booking} />
            <EntrySection booking={booking} />
            <BookingDetails booking={booking} />
            <NotesCard notes={booking.notes} />
          </Column>
        </BottomSheetScrollView>
        <ToastHost />
      </Column>
      <ScreenFooter>
        <BookingFooterButtons booking={booking} />
      </ScreenFooter>
    </Column>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: spacing.screen, paddingBottom: spacing.screen },
});
