import {
  deleteDriveEstimate,
  deleteExpiredDriveEstimates,
  type DriveEstimateRow,
  selectDriveEstimates,
  upsertDriveEstimate,
} from '@/db/travel';
import { calculateDistanceMeters, type Coordinates, getCoordinates } from '@/lib/coordinates';
import type { DriveEstimate } from '@/lib/travel/drive';
import type { Venue } from '@/lib/venue';

import { fetchDriveTime } from '../api/travel';
import type { ServiceContext } from '../context';
import { findPosition, isLocationOn } from './position';
import { getFailureOutcome, type RefreshOutcome, throttleRefresh } from './refresh-throttle';
import { writeTrip } from './route-distance';

/** An estimate has no traffic in it, so it holds while the phone stays this close to its origin. */
const SAME_ORIGIN_METERS = 1_000;

type DriveStatus =
  { kind: 'estimated'; estimate: DriveEstimate } | { kind: 'noPin' | 'locationOff' | 'noEstimate' };

async function getStoredEstimate({ database, ports }: ServiceContext, venueId: string) {
  return (await database.runQuery((db) => selectDriveEstimates(db, ports.device.getNowMs()))).get(venueId);
}

/** Reads what the phone has stored, without waiting for a position or the server. */
export async function getDriveStatus(context: ServiceContext, venue: Venue): Promise<DriveStatus> {
  if (!getCoordinates(venue)) return { kind: 'noPin' };
  if (!(await isLocationOn(context))) return { kind: 'locationOff' };
  const estimate = await getStoredEstimate(context, venue.id);
  return estimate ? { kind: 'estimated', estimate } : { kind: 'noEstimate' };
}

function saveEstimate({ database }: ServiceContext, estimate: DriveEstimateRow) {
  return database.runTransaction(async (db) => {
    await deleteExpiredDriveEstimates(db, estimate.estimatedAtMs);
    await upsertDriveEstimate(db, estimate);
    await writeTrip(db, estimate);
  }, 'device');
}

async function discardEstimateFromElsewhere(context: ServiceContext, venueId: string, position: Coordinates) {
  const estimate = await getStoredEstimate(context, venueId);
  if (!estimate) return;
  const origin = { latitude: estimate.originLatitude, longitude: estimate.originLongitude };
  if (calculateDistanceMeters(origin, position) > SAME_ORIGIN_METERS)
    await context.database.runTransaction((db) => deleteDriveEstimate(db, venueId), 'device');
}

async function estimateDrive(
  context: ServiceContext,
  venueId: string,
  destination: Coordinates,
): Promise<RefreshOutcome> {
  const origin = await findPosition(context);
  if (!origin) return 'noPosition';
  try {
    const { seconds, distanceMeters } = await fetchDriveTime(context, origin, destination);
    await saveEstimate(context, {
      id: venueId,
      ...destination,
      originLatitude: origin.latitude,
      originLongitude: origin.longitude,
      durationSeconds: seconds,
      distanceMeters,
      estimatedAtMs: context.ports.device.getNowMs(),
    });
    return 'refreshed';
  } catch (error) {
    await discardEstimateFromElsewhere(context, venueId, origin);
    return getFailureOutcome(error);
  }
}

/** Stores the drive from the phone's position to `venue`. It never asks for the permission. */
export async function refreshDriveEstimate(context: ServiceContext, venue: Venue): Promise<RefreshOutcome> {
  const destination = getCoordinates(venue);
  if (!destination || !(await isLocationOn(context))) return 'skipped';
  return throttleRefresh(context, ['drive', venue.id, destination], () =>
    estimateDrive(context, venue.id, destination),
  );
}
