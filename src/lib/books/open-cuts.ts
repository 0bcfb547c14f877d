import { type CalendarDate, getYear } from '../calendar-date';
import { groupBy, sumAmountCents } from '../collections';

/** An amount that is owed or was paid to a bandmate. */
export interface PersonAmount {
  personId: string;
  personName: string;
  date: CalendarDate;
  amountCents: number;
}

/** The unpaid part of a cut. `date` is the gig's. */
export interface OpenCut extends PersonAmount {
  id: string;
}

export interface OwedAndPaid {
  owedCents: number;
  openCutCount: number;
  paidCents: number;
}

function sumByKey<Key>(
  openCuts: PersonAmount[],
  payments: PersonAmount[],
  getKey: (row: PersonAmount) => Key,
) {
  const openCutGroups = groupBy(openCuts, getKey);
  const paymentGroups = groupBy(payments, getKey);
  const rowsByKey = new Map([...openCuts, ...payments].map((row) => [getKey(row), row]));
  return [...rowsByKey].map(([key, row]) => {
    const ownOpenCuts = openCutGroups.get(key) ?? [];
    const totals: OwedAndPaid = {
      owedCents: sumAmountCents(ownOpenCuts),
      openCutCount: ownOpenCuts.length,
      paidCents: sumAmountCents(paymentGroups.get(key) ?? []),
    };
    return { row, totals };
  });
}

/** Those who are owed the most come first. */
export function sumByPerson(openCuts: PersonAmount[], payments: PersonAmount[]) {
  return sumByKey(openCuts, payments, (row) => row.personId)
    .map(({ row, totals }) => ({ id: row.personId, name: row.personName, ...totals }))
    .sort((first, second) => second.owedCents - first.owedCents || second.paidCents - first.paidCents);
}

/** What is owed counts in its gig's year, and a payment in the year that it was made. Newest year first. */
export function sumByYear(openCuts: PersonAmount[], payments: PersonAmount[]) {
  return sumByKey(openCuts, payments, (row) => getYear(row.date))
    .map(({ row, totals }) => ({ year: getYear(row.date), ...totals }))
    .sort((first, second) => second.year - first.year);
}
