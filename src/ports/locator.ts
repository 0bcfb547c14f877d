export type Locator = object;
