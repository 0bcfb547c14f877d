interface ImportField {
  label: string;
  /** The headers that name the field, as `normalizeHeader` returns them. An earlier one wins. */
  headers: string[];
  /** A column that has values is matched only if one of them fits this. */
  valuePattern?: RegExp;
}

const DIGIT = /\d/;
/** Starts with a number, after at most a currency code: "USD 50", and not "Check 1042". */
const AMOUNT = /^\W*([a-z]{1,3}\W*)?\d/i;
const LETTER = /\p{L}/u;

function defineField(label: string, headers: string, valuePattern?: RegExp): ImportField {
  return { label, headers: headers.split(/,\s+/), valuePattern };
}

export const IMPORT_FIELDS = {
  date: defineField(
    'Date',
    'date, transaction date, gig date, event date, show date, start date, date time, datetime, when, day, start, starts',
    DIGIT,
  ),
  notes: defineField(
    'Notes',
    'notes, note, comments, comment, memo, purpose, reason, details, remarks, description, item',
  ),
  status: defineField('Status', 'status, booking status, stage'),

  venueName: defineField(
    'Venue',
    'venue, venue name, name, where, place, club, room, company, organization, location',
  ),
  address: defineField(
    'Address',
    'address, street address, venue address, street, address 1, location, venue location',
  ),
  city: defineField('City', 'city, town, city state'),
  region: defineField('State', 'state, province, region, county'),
  postalCode: defineField('ZIP code', 'zip, zip code, zipcode, postcode, postal code'),
  typicalPay: defineField(
    'Typical pay',
    'typical pay, usual pay, pay, fee, rate, guarantee, payment, budget',
  ),
  isOutdoor: defineField('Outdoor', 'outdoor, outdoors, outside, indoor outdoor'),
  lastOutreachDate: defineField(
    'Last contacted',
    'last contacted, last outreach, last contact, last contact date, date contacted',
    DIGIT,
  ),
  contactName: defineField(
    'Contact',
    'contact name, contact person, contact, first name, booking contact, booker, talent buyer, manager, name',
  ),
  contactLastName: defineField('Contact’s last name', 'last name, surname'),
  contactRole: defineField('Contact’s role', 'role, contact role, position, job title, title'),
  phone: defineField(
    'Phone',
    'phone, phone number, contact phone, telephone, tel, mobile, cell, phone 1, phone 1 value',
  ),
  email: defineField(
    'E-mail',
    'email, e mail, email address, e mail address, contact email, mail, email 1, e mail 1 value',
  ),

  bookingVenue: defineField(
    'Venue',
    'gig venue, venue, venue name, where, place, club, room, location, gig location, event location',
  ),
  bookingTitle: defineField(
    'Title',
    'gig title, title, event, event name, gig, gig name, show, subject, name',
  ),
  clientName: defineField('Client', 'client, client name, customer, bill to, promoter, organizer, organiser'),
  isCancelled: defineField('Cancelled', 'cancelled, canceled'),
  startTime: defineField(
    'Start',
    'start, start time, from, time, times, showtime, show time, set time, starts, begin',
  ),
  endTime: defineField('End', 'end, end time, to, until, finish, finish time, ends'),
  arrivalTime: defineField(
    'Arrival',
    'arrival, arrival time, arrive, load in, load in time, call time, soundcheck, sound check',
  ),
  timeZone: defineField('Time zone', 'time zone, timezone', /\/|UTC/),
  pay: defineField(
    'Pay',
    'pay, fee, gig pay, gig fee, guarantee, payment, amount, price, gross, income, earnings, rate, total',
    AMOUNT,
  ),
  received: defineField(
    'Paid',
    'received, amount received, amount paid, paid, payment received, payment status',
  ),
  paidDate: defineField('Date paid', 'date paid, paid date, paid on, payment date', DIGIT),
  method: defineField(
    'Payment method',
    'method, payment method, payment type, paid by, paid via, paid with, payment',
  ),
  commission: defineField(
    'Commission',
    'commission %, commission rate, commission percent, agent %, commission, agent commission, agent fee, agency fee',
  ),
  lineup: defineField('Solo, duo or band', 'lineup, line up, format, solo band, type'),
  bandName: defineField('Band', 'band, band name, act, group'),
  tips: defineField('Tips', 'tips, tip, gratuity, tip jar', AMOUNT),
  // Not "Cost": in a list of gigs, that is the price of a ticket.
  bookingExpenses: defineField('Expenses', 'expenses, expense, costs, spent, money out, paid out', AMOUNT),
  distance: defineField(
    'Distance',
    'miles, mileage, miles driven, distance, km, kilometers, kilometres',
    DIGIT,
  ),

  startOdometer: defineField(
    'Start odometer',
    'start odometer, starting odometer, odometer start, start mileage, starting mileage, start miles',
    DIGIT,
  ),
  endOdometer: defineField(
    'End odometer',
    'end odometer, ending odometer, odometer end, end mileage, ending mileage, end miles',
    DIGIT,
  ),

  amount: defineField(
    'Amount',
    'amount, pay, net sales, gross sales, total, value, sum, gross, price, payment, fee',
    AMOUNT,
  ),
  moneyIn: defineField(
    'Money in',
    'income, money in, in, credit, credit amount, revenue, earnings, paid in, deposits, deposit',
    AMOUNT,
  ),
  moneyOut: defineField(
    'Expenses',
    'expense, expenses, money out, out, debit, debit amount, cost, costs, spent, paid out, withdrawals, withdrawal',
    AMOUNT,
  ),
  entryType: defineField('Type', 'type, kind, transaction type, income expense, in out', LETTER),
  category: defineField('Category', 'category, expense category, expense type'),
  vendor: defineField(
    'Vendor or payer',
    'vendor, vendor name, merchant, merchant name, payee, payee name, payer, counterparty, partner name, sender receiver name, expense name, name, store, paid to, supplier, source, who, description, item',
  ),
  destination: defineField('Destination', 'destination, to, end location, arrival address'),
  sender: defineField('Sender', 'sender, from'),
  recipient: defineField('Recipient', 'recipient, to'),
  isRoundTrip: defineField('Round trip', 'round trip'),
  bookingDate: defineField('Gig date', 'gig date'),
  linkedTitle: defineField('Gig title', 'gig title'),

  songTitle: defineField(
    'Title',
    'title, song, song title, song name, track name, track title, track, name, tune, piece, bit',
  ),
  artist: defineField(
    'Artist',
    'artist, artist name, artists, original artist, performer, band, by, composer, author',
  ),
  key: defineField('Key', 'key, song key', LETTER),
  duration: defineField(
    'Length',
    'duration, length, time, total time, run time, runtime, minutes, seconds, milliseconds',
  ),
  genre: defineField('Genre', 'genre, genres, genre primary, style'),
  tempo: defineField('Tempo', 'bpm, tempo', DIGIT),
  tuning: defineField('Tuning', 'tuning'),
  lyrics: defineField('Lyrics', 'lyrics, chords, words'),
};

export type FieldId = keyof typeof IMPORT_FIELDS;

/** The index of the column that holds each field. */
export type ColumnMap = Partial<Record<FieldId, number>>;
