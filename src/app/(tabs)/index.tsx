import { HomeHeader } from '@/components/home/HomeHeader';
import { Schedule } from '@/components/home/Schedule';
import { Welcome } from '@/components/home/Welcome';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/screen/Screen';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { useScheduleOverview } from '@/state/bookings';

export default function HomeScreen() {
  const overview = useScheduleOverview();
  return (
    <Screen header={<HomeHeader />}>
      {overview.data?.hasVenues ? (
        <Schedule nextBooking={overview.data.nextBooking} />
      ) : (
        <ScrollBody>
          <QueryContent query={overview}>{() => <Welcome />}</QueryContent>
        </ScrollBody>
      )}
    </Screen>
  );
}
