import type { z } from 'zod';

import type { CalendarDate, DateRange } from '../calendar-date';
import { parseDistance } from '../distance';
import { notesField, optionalNameField } from '../fields';
import { convertToMiles, type DistanceUnit } from '../locale';
import { MAX_AMOUNT_CENTS } from '../money';
import { classifyText, getCellText, getCellValue, quoteCell, RowError } from './cells';
import type { CsvRow } from './csv-file';
import { type FieldId, IMPORT_FIELDS } from './fields';
import { type Answer, QUESTION_OPTIONS, type QuestionId } from './questions';
import { getCell, getHeader, type Sheet } from './sheet';
import { parseDate } from './values/dates';
import { type DecimalMark, parseSignedHundredths } from './values/numbers';

const DISTANCE_UNIT_PATTERNS: Record<DistanceUnit, RegExp> = { kilometers: /km|kilomet/, miles: /mi\b|mile/ };

function extendRange(range: DateRange | null, date: CalendarDate): DateRange {
  const { startDate = date, endDate = date } = range ?? {};
  return { startDate: date < startDate ? date : startDate, endDate: date > endDate ? date : endDate };
}

/** Reads the cells of one row by field. A value that cannot be read throws a `RowError`. */
export class RowReader {
  constructor(
    readonly sheet: Sheet,
    private readonly row: CsvRow,
  ) {}

  /** Free text, not validated. */
  getText(fieldId: FieldId): string {
    const cell = getCell(this.sheet, this.row, fieldId);
    return cell && getCellText(cell);
  }

  /** The text of a number, date, time or choice. "TBD" and the like count as empty. */
  getValue(fieldId: FieldId): string {
    const cell = getCell(this.sheet, this.row, fieldId);
    return cell && getCellValue(cell);
  }

  /** Records a question unless the file proves its answer. While it is open, the second option stands in. */
  askQuestion<Id extends QuestionId>(id: Id, cellText: string, suggestedAnswer?: Answer<Id>): Answer<Id> {
    const { provenAnswers, setup, questions } = this.sheet;
    const provenAnswer = provenAnswers[id];
    if (provenAnswer) return provenAnswer;
    const answer = setup.answers[id] ?? suggestedAnswer ?? null;
    if (!questions.has(id)) questions.set(id, { id, rowNumber: this.row.rowNumber, cellText, answer });
    return answer ?? QUESTION_OPTIONS[id][1];
  }

  rejectValue(fieldId: FieldId, problem: string): never {
    throw new RowError(`${IMPORT_FIELDS[fieldId].label} ${quoteCell(this.getText(fieldId))} ${problem}`);
  }

  rejectMissing(fieldId: FieldId): never {
    throw new RowError(`The ${IMPORT_FIELDS[fieldId].label.toLowerCase()} is missing.`);
  }

  /** Validates the cell with a field of one of the app's forms. */
  readFormField<Value>(
    fieldId: FieldId,
    schema: z.ZodType<Value, string>,
    text = this.getText(fieldId),
  ): Value {
    const result = schema.safeParse(text);
    return result.success
      ? result.data
      : this.rejectValue(fieldId, `can’t be used. ${result.error.issues[0]?.message}`);
  }

  readName(fieldId: FieldId): string {
    return this.getText(fieldId) && this.readFormField(fieldId, optionalNameField).replace(/\s+/g, ' ');
  }

  readNotes(): string {
    return this.getText('notes') && this.readFormField('notes', notesField);
  }

  /** Returns null for an empty cell. `problem` completes the message for text that `parseText` rejects. */
  readParsed<Value>(
    fieldId: FieldId,
    parseText: (text: string) => Value | null,
    problem: string,
  ): Value | null {
    const text = this.getValue(fieldId);
    return text === '' ? null : (parseText(text) ?? this.rejectValue(fieldId, problem));
  }

  parseDateText(text: string): CalendarDate | null {
    return parseDate(text, () => this.askQuestion('dateOrder', text));
  }

  readDate(fieldId: FieldId): CalendarDate | null {
    const date = this.readParsed(
      fieldId,
      (text) => this.parseDateText(text),
      'isn’t a real day, month and year.',
    );
    if (date) this.sheet.dateRange = extendRange(this.sheet.dateRange, date);
    return date;
  }

  /** Returns hundredths. As in the forms, "1,250" is 1250 unless the file has decimal commas. */
  parseNumberText(text: string): number | null {
    return parseSignedHundredths(text, (separator): DecimalMark => {
      if (separator === 'point') return this.askQuestion('decimalMark', text);
      return this.sheet.provenAnswers.decimalMark ?? 'point';
    });
  }

  readSignedCents(fieldId: FieldId): number | null {
    const amountCents = this.readParsed(fieldId, (text) => this.parseNumberText(text), 'isn’t an amount.');
    if (Math.abs(amountCents ?? 0) > MAX_AMOUNT_CENTS)
      this.rejectValue(fieldId, 'is over the limit of 10,000,000.');
    return amountCents;
  }

  readUnsignedCents(fieldId: FieldId): number | null {
    const amountCents = this.readSignedCents(fieldId);
    return amountCents !== null && amountCents < 0
      ? this.rejectValue(fieldId, 'can’t be negative.')
      : amountCents;
  }

  /** The unit is the one that the cell or the header of `fieldId` names, else the user's. */
  private convertDistanceToMiles(fieldId: FieldId, distance: number): number {
    const unitText = `${this.getValue(fieldId)} ${getHeader(this.sheet, fieldId)}`;
    return convertToMiles(
      distance,
      classifyText(unitText, DISTANCE_UNIT_PATTERNS) ?? this.sheet.distanceUnit,
    );
  }

  private readOdometerMiles(): number {
    const parseReading = (text: string) => this.parseNumberText(text);
    const startHundredths = this.readParsed('startOdometer', parseReading, 'isn’t a number.');
    const endHundredths = this.readParsed('endOdometer', parseReading, 'isn’t a number.');
    if (startHundredths === null || endHundredths === null) return 0;
    const distance = parseDistance(String((endHundredths - startHundredths) / 100));
    if (distance === null) this.rejectValue('endOdometer', 'isn’t 0 to 10,000 above the start.');
    return this.convertDistanceToMiles('endOdometer', distance);
  }

  readDistanceMiles(): number {
    const text = this.getValue('distance');
    if (text === '') return this.readOdometerMiles();
    const hundredths = this.parseNumberText(text.replace(/km|mi(les)?/i, ''));
    const distance = hundredths === null ? null : parseDistance(String(hundredths / 100));
    if (distance === null) this.rejectValue('distance', 'isn’t a number from 0 to 10,000.');
    return this.convertDistanceToMiles('distance', distance);
  }
}
