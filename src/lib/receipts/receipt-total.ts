import { sumAmountCents } from '../collections';
import type { AmountRole } from './amount-roles';
import { listReceiptAmounts, type ReceiptAmount } from './receipt-amounts';

/** How much each kind of evidence adds to a candidate's score. */
const WEIGHTS = { totalLabel: 4, chargeLabel: 3, repetition: 1, payment: 3, arithmetic: 3 };
const MIN_SCORE = 3;
/** Cash is rounded to five cents where there is no smaller coin. */
const CASH_ROUNDING_CENTS = 5;
/** With more terms, some combination reaches almost any amount by chance. */
const MAX_TERM_COUNT = 5;
const ZERO_TOTAL = /^TOTAL\W*0?\.00$/;

function filterByRole(amounts: ReceiptAmount[], ...roles: AmountRole[]): ReceiptAmount[] {
  return amounts.filter((amount) => roles.includes(amount.role));
}

function listCents(amounts: ReceiptAmount[], ...roles: AmountRole[]): number[] {
  return filterByRole(amounts, ...roles).map((amount) => amount.amountCents);
}

function listBetween(amounts: ReceiptAmount[], start: ReceiptAmount, end: ReceiptAmount): ReceiptAmount[] {
  return amounts.slice(amounts.indexOf(start) + 1, amounts.indexOf(end));
}

/** A bare "Deposit" has the role of an item, because it can also be a charge for a bottle. */
function isPaymentOrDeposit({ role, isInexact }: ReceiptAmount): boolean {
  return role === 'payment' || (role === 'item' && isInexact);
}

/** Whether adding or subtracting taxes, tips and discounts that are printed between them turns `start` into `end`. */
function isDerivedFrom(amounts: ReceiptAmount[], start: ReceiptAmount, end: ReceiptAmount): boolean {
  if (amounts.indexOf(end) <= amounts.indexOf(start)) return false;
  return filterByRole(listBetween(amounts, start, end), 'adjustment', 'tip', 'item')
    .slice(-MAX_TERM_COUNT)
    .reduce(
      (sums, { amountCents }) => sums.flatMap((sum) => [sum, sum + amountCents, sum - amountCents]),
      [start.amountCents],
    )
    .includes(end.amountCents);
}

/** What changed hands: each payment less the change, and a split payment's sum less the change. */
function listPaidCents(amounts: ReceiptAmount[]): number[] {
  const [changeCents = 0] = listCents(amounts, 'change', 'cashBack');
  // A card slip repeats its payment.
  const payments = filterByRole(amounts, 'payment');
  const distinctPayments = [...new Map(payments.map((payment) => [payment.amountCents, payment])).values()];
  return [sumAmountCents(distinctPayments), ...listCents(payments, 'payment')]
    .map((tenderedCents) => tenderedCents - changeCents)
    .filter((paidCents) => paidCents > 0);
}

/** Totals that are not the last word: before a tip, tax or rounding, a part of a larger total, or with cash back. */
function listIntermediateCents(amounts: ReceiptAmount[]): number[] {
  const totals = filterByRole(amounts, 'total', 'charge');
  const totalCents = listCents(totals, 'total', 'charge');
  const [cashBackCents] = listCents(amounts, 'cashBack');

  function isIntermediate(total: ReceiptAmount): boolean {
    if (cashBackCents && totalCents.includes(total.amountCents - cashBackCents)) return true;
    return filterByRole(amounts, 'total', 'charge', 'payment').some((later) => {
      const between = listBetween(amounts, total, later);
      const hasTip = filterByRole(between, 'tip').length > 0;
      const isBeforePayment = ![...between, later].some(isPaymentOrDeposit);
      return (
        later.amountCents !== total.amountCents &&
        (hasTip || isBeforePayment) &&
        isDerivedFrom(amounts, total, later)
      );
    });
  }
  return totals.filter(isIntermediate).map((total) => total.amountCents);
}

/** A balance that remains of an earlier total after a deposit or a gift card. The expense is the whole total. */
function listRemainderCents(amounts: ReceiptAmount[]): number[] {
  const totals = filterByRole(amounts, 'total', 'charge');
  return totals
    .filter((balance) =>
      totals.some((total) => {
        const payments = listBetween(amounts, total, balance).filter(isPaymentOrDeposit);
        return payments.some((payment) => payment.amountCents === total.amountCents - balance.amountCents);
      }),
    )
    .map((balance) => balance.amountCents);
}

function isConfirmedByArithmetic(amounts: ReceiptAmount[], candidateCents: number): boolean {
  const occurrences = amounts.filter((amount) => amount.amountCents === candidateCents);
  return occurrences.some((occurrence) => {
    const earlierAmounts = amounts.slice(0, amounts.indexOf(occurrence));
    const earlierTotals = filterByRole(earlierAmounts, 'total', 'adjustment');
    return (
      filterByRole(earlierAmounts, 'subtotal').some((subtotal) =>
        isDerivedFrom(amounts, subtotal, occurrence),
      ) ||
      (earlierTotals.length > 1 && sumAmountCents(earlierTotals) === candidateCents)
    );
  });
}

/** Amounts that are a subtotal plus the taxes and tips below it, whatever their own label is. */
function listSummedCents(amounts: ReceiptAmount[]): number[] {
  return filterByRole(amounts, 'subtotal').flatMap((subtotal) => {
    const laterAmounts = amounts.slice(amounts.indexOf(subtotal) + 1);
    const sum = laterAmounts.find(({ role }) => role !== 'adjustment' && role !== 'tip');
    if (!sum || sum === laterAmounts[0]) return [];
    const termCents = sumAmountCents([subtotal, ...listBetween(amounts, subtotal, sum)]);
    return termCents === sum.amountCents ? termCents : [];
  });
}

function scoreCandidate(amounts: ReceiptAmount[], candidateCents: number): number {
  const labels = filterByRole(amounts, 'total', 'charge').filter(
    (amount) => amount.amountCents === candidateCents,
  );
  const labelWeights = labels.map(({ role }) =>
    role === 'total' ? WEIGHTS.totalLabel : WEIGHTS.chargeLabel,
  );
  return (
    Math.max(0, ...labelWeights) +
    (labels.length > 1 ? WEIGHTS.repetition : 0) +
    (listPaidCents(amounts).includes(candidateCents) ? WEIGHTS.payment : 0) +
    (isConfirmedByArithmetic(amounts, candidateCents) ? WEIGHTS.arithmetic : 0)
  );
}

/** Amounts that differ in one digit are one amount, read wrongly once. */
function isMisreading(firstCents: number, secondCents: number): boolean {
  if (secondCents % CASH_ROUNDING_CENTS === 0 && Math.abs(firstCents - secondCents) < CASH_ROUNDING_CENTS)
    return false;
  const [first, second] = [String(firstCents), String(secondCents)];
  return (
    first.length === second.length &&
    [...first].filter((digit, index) => digit !== second[index]).length === 1
  );
}

/** Whether a tip is printed below the candidate's last occurrence, so that the sum with it was unreadable. */
function isFollowedByTip(amounts: ReceiptAmount[], candidateCents: number): boolean {
  const lastIndex = amounts.map((amount) => amount.amountCents).lastIndexOf(candidateCents);
  return lastIndex >= 0 && filterByRole(amounts.slice(lastIndex + 1), 'tip').length === 1;
}

/**
 * Whether the candidate and the amounts above it add up to the amount below it. On curled paper the total's
 * label can be level with the tax.
 */
function isTermOfNextAmount(amounts: ReceiptAmount[], candidateCents: number): boolean {
  const nextIndex = amounts.map((amount) => amount.amountCents).lastIndexOf(candidateCents) + 1;
  const terms = amounts.slice(0, nextIndex).slice(-MAX_TERM_COUNT);
  return terms
    .slice(0, -1)
    .some((_, index) => sumAmountCents(terms.slice(index)) === amounts[nextIndex]?.amountCents);
}

/** A round amount of cash whose change is unknown says nothing about the total. */
function isRoundTender(amounts: ReceiptAmount[], paidCents: number): boolean {
  return (
    paidCents % 100 === 0 && amounts.some((amount) => amount.isInexact && amount.amountCents === paidCents)
  );
}

/**
 * Scores every amount that could be the total by its label, by what was paid and by the receipt's own
 * arithmetic. Returns null for a refund or a free purchase, and when the evidence is weak or contradicts itself.
 */
export function findTotalCents(rowTexts: string[]): number | null {
  const amounts = listReceiptAmounts(rowTexts);
  const excludedCents = [
    ...listIntermediateCents(amounts),
    ...listRemainderCents(amounts),
    ...listCents(amounts, 'refund'),
  ];
  const paidCents = listPaidCents(amounts).filter((cents) => !isRoundTender(amounts, cents));
  const candidateCents = [
    ...listCents(amounts, 'total', 'charge'),
    ...paidCents,
    ...listSummedCents(amounts),
  ];
  const [best, runnerUp] = [...new Set(candidateCents)]
    .filter((cents) => !excludedCents.includes(cents))
    .map((cents) => ({ cents, score: scoreCandidate(amounts, cents) }))
    .sort((first, second) => second.score - first.score);

  if (!best || best.score < MIN_SCORE || isFollowedByTip(amounts, best.cents)) return null;
  if (best.score <= WEIGHTS.totalLabel && isTermOfNextAmount(amounts, best.cents)) return null;
  if (best.score < WEIGHTS.totalLabel && rowTexts.some((text) => ZERO_TOTAL.test(text))) return null;
  if (!runnerUp) return best.cents;
  const requiredLead = isMisreading(best.cents, runnerUp.cents) ? 2 : 1;
  return best.score - runnerUp.score >= requiredLead ? best.cents : null;
}
