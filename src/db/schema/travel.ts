import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** `id` is the venue's. A row applies only while the venue's pin is at `latitude` and `longitude`. */
function defineDriveColumns() {
  return {
    id: text().primaryKey(),
    latitude: real().notNull(),
    longitude: real().notNull(),
    durationSeconds: integer().notNull(),
    distanceMeters: integer().notNull(),
    estimatedAtMs: integer().notNull(),
  };
}

/** The latest drive from the phone's position to each venue. */
export const driveEstimates = sqliteTable('device_drive_estimates', {
  ...defineDriveColumns(),
  originLatitude: real().notNull(),
  originLongitude: real().notNull(),
});

/** The estimate that stands for the whole trip to each venue. It prefills mileage. */
export const trips = sqliteTable('device_trips', defineDriveColumns());

/** `id` is the booking's. A row applies only to its coordinates and `showtimeMs`. */
export const forecasts = sqliteTable('device_forecasts', {
  id: text().primaryKey(),
  latitude: real().notNull(),
  longitude: real().notNull(),
  showtimeMs: integer().notNull(),
  temperatureFahrenheit: real().notNull(),
  rainChancePercent: integer().notNull(),
  fetchedAtMs: integer().notNull(),
});
