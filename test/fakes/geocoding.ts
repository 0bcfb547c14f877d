export const AUSTIN = { latitude: 30.264, longitude: -97.748 };

/** A body of `GET /geocode`. */
export const AUSTIN_MATCH = {
  lat: AUSTIN.latitude,
  lng: AUSTIN.longitude,
  formattedAddress: '100 Pecan Street, Austin, TX 78701',
  matchPrecision: 'address',
  timeZone: 'America/Chicago',
};
