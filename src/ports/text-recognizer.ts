export type TextRecognizer = object;
