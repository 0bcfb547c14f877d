import { purchaseTier } from '@/services/billing';
import { getToday, type ServiceContext } from '@/services/context';
import { updateSettings } from '@/services/settings';

import { generateBookings, SAMPLE_COMMISSION_BASIS_POINTS } from './bookings';
import { generateEntries } from './entries';
import { DATA_SET_SIZES, type DataSetName, type Generation } from './generation';
import { generateInvoices } from './invoices';
import { generatePayments } from './payments';
import { generateBands } from './people';
import { createRandom } from './random';
import { generateReceiptPhotos } from './receipts';
import { generateSetlists } from './setlists';
import { generateVenues } from './venues';

/** Fills an empty install, on the top tier. The same `seed` and date give the same records. */
export async function generateDataSet(context: ServiceContext, name: DataSetName, seed = 1) {
  const isExtreme = name === 'extreme';
  await purchaseTier(context, 'business');
  await updateSettings(context, { defaultCommissionBasisPoints: SAMPLE_COMMISSION_BASIS_POINTS });
  await context.database.runTransaction(async (db) => {
    const generation: Generation = {
      context,
      db,
      random: createRandom(seed),
      size: DATA_SET_SIZES[name],
      today: getToday(context),
      adjustName: (text) =>
        isExtreme
          ? `${text} of the Greater Willamette Valley and Cascade Foothills`.slice(0, 60).trim()
          : text,
      adjustAmountCents: (amountCents) => (isExtreme ? 123_456_789 : amountCents),
    };
    const venues = await generateVenues(generation);
    const bookings = await generateBookings(generation, venues, await generateBands(generation));
    await generatePayments(generation, bookings);
    await generateReceiptPhotos(generation, await generateEntries(generation, bookings));
    await generateSetlists(generation, bookings);
    await generateInvoices(generation, bookings);
  });
}
