import { formatDate } from '@/lib/date-format';
import { quoteCell } from '@/lib/import/cells';
import type { Answer, ImportQuestion, QuestionId } from '@/lib/import/questions';
import { type DateOrder, parseDate } from '@/lib/import/values/dates';

export const QUESTION_TITLES: Record<QuestionId, string> = {
  dateOrder: 'Day or month first?',
  decimalMark: 'What does the point mean?',
  commissionUnit: 'How is commission written?',
  positiveAmounts: 'Money in or out?',
  plainTimes: 'AM or PM?',
  pastGigs: 'Were the past gigs paid?',
};

export const ANSWER_LABELS: Record<Answer, string> = {
  monthFirst: 'Month first',
  dayFirst: 'Day first',
  comma: 'It marks thousands',
  point: 'It marks decimals',
  percent: 'As a percent',
  amount: 'As an amount',
  expense: 'Expenses',
  income: 'Income',
  pm: 'PM, where it doesn’t say',
  '24Hour': 'A 24-hour clock',
  paid: 'Yes, all paid',
  unpaid: 'No, still owed',
};

const ANSWER_HINTS: Record<Exclude<Answer, DateOrder>, string> = {
  comma: '1.250 is twelve hundred and fifty',
  point: '1.250 is one and a quarter',
  percent: '15 is 15% of the pay',
  amount: '15 is what the agent took',
  expense: 'A minus sign marks a refund',
  income: 'A minus sign marks an expense',
  pm: '8:00 is in the evening',
  '24Hour': '8:00 is in the morning',
  paid: 'Each counts as paid on its date',
  unpaid: 'They show under “Owed to you”',
};

/** The cell that raised the question. An amount is left out in privacy mode. */
export function describeQuestionSource(
  { id, rowNumber, cellText }: ImportQuestion,
  isPrivacyModeOn: boolean,
): string {
  if (id === 'pastGigs') return 'The file doesn’t say. You can change any gig later.';
  const isAmount = id !== 'dateOrder' && id !== 'plainTimes';
  const subject = isAmount && isPrivacyModeOn ? 'The amount' : quoteCell(cellText);
  return `${subject} in row ${rowNumber} can be read two ways.`;
}

export function describeAnswer({ cellText }: ImportQuestion, answer: Answer): string {
  if (answer !== 'dayFirst' && answer !== 'monthFirst') return ANSWER_HINTS[answer];
  const date = parseDate(cellText, () => answer);
  return date ? formatDate(date, 'weekdayMonthDayYear') : 'That row is then left out';
}
