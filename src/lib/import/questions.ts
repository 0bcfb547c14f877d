/** The answers that each question offers. */
export const QUESTION_OPTIONS = {
  dateOrder: ['monthFirst', 'dayFirst'],
  decimalMark: ['comma', 'point'],
  commissionUnit: ['percent', 'amount'],
  positiveAmounts: ['expense', 'income'],
  plainTimes: ['pm', '24Hour'],
  pastGigs: ['paid', 'unpaid'],
} as const;

export type QuestionId = keyof typeof QUESTION_OPTIONS;
export type Answer<Id extends QuestionId = QuestionId> = (typeof QUESTION_OPTIONS)[Id][number];
export type Answers = { [Id in QuestionId]?: Answer<Id> };

export const QUESTION_IDS = Object.keys(QUESTION_OPTIONS) as QuestionId[];

/** Something that the file leaves open. */
export interface ImportQuestion {
  id: QuestionId;
  /** The first cell that raised the question. */
  rowNumber: number;
  cellText: string;
  /** The user's answer, else the suggested one. While it is null, nothing can be imported. */
  answer: Answer | null;
}

export function listOpenQuestions(questions: ImportQuestion[]): ImportQuestion[] {
  return questions.filter((question) => question.answer === null);
}
