import { useLocalSearchParams } from 'expo-router';

import { BookingSheet } from '@/components/bookings/sheet/BookingSheet';
import { Column } from '@/components/Flex';
import { SheetFrame } from '@/components/overlays/SheetFrame';
import { QueryContent } from '@/components/QueryContent';
import { MissingRecord } from '@/components/screen/MissingRecord';
import { goBack } from '@/components/screen/navigation';
import { useBodyPadding } from '@/components/screen/use-body-padding';
import { useBookingView } from '@/state/bookings';

export default function BookingScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useBookingView(id);
  const bodyPadding = useBodyPadding();
  return (
    <SheetFrame isFullHeight onClose={goBack}>
      {query.data ? (
        <BookingSheet booking={query.data} />
      ) : (
        <Column style={bodyPadding}>
          <QueryContent query={query}>{() => <MissingRecord recordLabel="gig" />}</QueryContent>
        </Column>
      )}
    </SheetFrame>
  );
}
