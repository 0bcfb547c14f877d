export type PhotoCapture = object;
