export interface Page {
  offset: number;
  limit: number;
}

export const FIRST_PAGE: Page = { offset: 0, limit: 40 };
