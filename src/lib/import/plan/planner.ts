import type { RowOutcome } from '../preview';

/** Turns the rows of one file into changes to a workspace. */
export interface Planner<Row> {
  planRow: (row: Row) => RowOutcome;
  /** Runs after the last row. */
  finishPlan?: () => void;
}
