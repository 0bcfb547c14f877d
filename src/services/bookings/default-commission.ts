import { matchDefaultCommission } from '@/db/booking-conditions';
import { selectBookingDetails } from '@/db/booking-details';

import type { ServiceContext } from '../context';
import { updateSettings } from '../settings';
import { writeBookings } from './write-bookings';

/** Applies the rate to open bookings without an override. Completed and cancelled ones keep theirs. */
export async function setDefaultCommission(context: ServiceContext, commissionBasisPoints: number) {
  const previousBasisPoints = context.settingsStore.getState().defaultCommissionBasisPoints;
  await updateSettings(context, { defaultCommissionBasisPoints: commissionBasisPoints });
  try {
    await context.database.runTransaction(async (db) => {
      const bookings = await selectBookingDetails(db, matchDefaultCommission());
      await writeBookings(
        db,
        bookings.map((booking) => ({ ...booking, commissionBasisPoints })),
      );
    });
  } catch (error) {
    // The settings are outside SQLite, so the transaction's rollback does not cover them.
    await updateSettings(context, { defaultCommissionBasisPoints: previousBasisPoints });
    throw error;
  }
}
