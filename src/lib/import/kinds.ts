import type { ColumnMap, FieldId } from './fields';

export const IMPORT_KINDS = ['gigs', 'venues', 'money', 'songs'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

const ADDRESS_FIELD_IDS: FieldId[] = ['address', 'city', 'region', 'postalCode'];

/** Where two fields share a header, the earlier field takes the column. */
export const FIELD_IDS_BY_KIND: Record<ImportKind, FieldId[]> = {
  gigs: [
    'date',
    'bookingVenue',
    'pay',
    'startTime',
    'endTime',
    'arrivalTime',
    'bookingTitle',
    'clientName',
    'status',
    'isCancelled',
    'received',
    'paidDate',
    'method',
    'commission',
    'tips',
    'bookingExpenses',
    'distance',
    'lineup',
    'bandName',
    ...ADDRESS_FIELD_IDS,
    'timeZone',
    'notes',
  ],
  venues: [
    'venueName',
    ...ADDRESS_FIELD_IDS,
    'contactName',
    'contactLastName',
    'contactRole',
    'phone',
    'email',
    'status',
    'typicalPay',
    'isOutdoor',
    'lastOutreachDate',
    'notes',
  ],
  money: [
    'date',
    'amount',
    'moneyIn',
    'moneyOut',
    'tips',
    'entryType',
    'category',
    'vendor',
    'notes',
    'status',
    'distance',
    'startOdometer',
    'endOdometer',
    'destination',
    'sender',
    'recipient',
    'isRoundTrip',
    'method',
    'bookingDate',
    'bookingVenue',
    'linkedTitle',
  ],
  songs: ['songTitle', 'artist', 'key', 'duration', 'genre', 'tempo', 'tuning', 'notes', 'lyrics'],
};

/** A file needs one field of each list. */
const REQUIRED_FIELD_IDS: Record<ImportKind, [FieldId, ...FieldId[]][]> = {
  gigs: [['date'], ['bookingVenue']],
  venues: [['venueName']],
  money: [['date'], ['amount', 'moneyIn', 'moneyOut', 'tips', 'distance', 'endOdometer']],
  songs: [['songTitle']],
};

export function listMissingFields(kind: ImportKind, columns: ColumnMap): FieldId[] {
  return REQUIRED_FIELD_IDS[kind]
    .filter((fieldIds) => fieldIds.every((fieldId) => columns[fieldId] === undefined))
    .map(([fieldId]) => fieldId);
}

export function findImportKind(text: string | undefined): ImportKind | undefined {
  return IMPORT_KINDS.find((kind) => kind === text);
}
