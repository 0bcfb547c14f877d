export type Crypto = object;
