import type { CalendarDate } from '../../calendar-date';
import type { ContactInput } from '../../contact';
import { emailField, optionalNameField, phoneField } from '../../fields';
import { MAX_AMOUNT_CENTS } from '../../money';
import { joinParts } from '../../text';
import { venueFormSchema, type VenueInput, type VenueStatus } from '../../venue';
import { classifyText, isYes, RowError } from '../cells';
import { type FieldId, IMPORT_FIELDS } from '../fields';
import type { RowReader } from '../row-reader';

const STATUS_PATTERNS: Record<VenueStatus, RegExp> = {
  potential: /^(potential|prospect|lead|new|idea|to contact|not contacted)$/,
  contacted: /^(contacted|e-?mailed|called|pitched|reached out|follow.?up|waiting|pending)$/,
  booked: /^(booked|confirmed)$/,
  completed: /^(completed?|played|done)$/,
};

export interface VenueRow extends VenueInput {
  lastOutreachDate: CalendarDate | null;
  contact: ContactInput | null;
}

/** Validates text that was joined from several cells. */
function validateJoinedText(fieldId: 'address' | 'notes', text: string): string {
  const issue = text === '' ? undefined : venueFormSchema.shape[fieldId].safeParse(text).error?.issues[0];
  if (issue) throw new RowError(`${IMPORT_FIELDS[fieldId].label}: ${issue.message}`);
  return text;
}

export function readAddress(reader: RowReader): string {
  const area = joinParts([reader.getText('region'), reader.getText('postalCode')], ' ');
  return validateJoinedText(
    'address',
    joinParts([reader.getText('address'), reader.getText('city'), area], ', '),
  );
}

/** Venue lists hold remarks such as "door split" in any column. They move to the notes, so no venue is lost. */
export function readVenueRow(reader: RowReader): VenueRow {
  const remarks: string[] = [];

  function readOrRemark<Value>(fieldId: FieldId, parseText: (text: string) => Value | null | undefined) {
    const text = reader.getValue(fieldId);
    if (text === '') return null;
    const value = parseText(text) ?? null;
    if (value === null) remarks.push(`${IMPORT_FIELDS[fieldId].label}: ${text}`);
    return value;
  }

  function parsePayCents(text: string): number | null {
    const payCents = reader.parseNumberText(text);
    return payCents !== null && payCents >= 0 && payCents <= MAX_AMOUNT_CENTS ? payCents : null;
  }

  const name = reader.readName('venueName') || reader.rejectMissing('venueName');
  const status = readOrRemark('status', (text) => classifyText(text, STATUS_PATTERNS));
  const typicalPayCents = readOrRemark('typicalPay', parsePayCents);
  const lastOutreachDate = readOrRemark('lastOutreachDate', (text) => reader.parseDateText(text));
  const phone = readOrRemark('phone', (text) => phoneField.safeParse(text).data) ?? '';
  const email = readOrRemark('email', (text) => emailField.safeParse(text).data) ?? '';
  const fullName = joinParts([reader.readName('contactName'), reader.readName('contactLastName')], ' ');
  const contactName =
    reader.readFormField('contactName', optionalNameField, fullName) ||
    ((phone || email) && 'Booking contact');
  const outdoorText = reader.getValue('isOutdoor');

  return {
    name,
    address: readAddress(reader),
    status: status ?? (lastOutreachDate ? 'contacted' : 'potential'),
    typicalPayCents,
    isOutdoor: isYes(outdoorText) || /^out/i.test(outdoorText),
    lastOutreachDate,
    notes: validateJoinedText('notes', joinParts([reader.getText('notes'), ...remarks], '\n')),
    contact: contactName ? { name: contactName, role: reader.readName('contactRole'), phone, email } : null,
  };
}
