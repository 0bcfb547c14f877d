/** A run of text and its box, in pixels from the top left corner. A printed row can hold several. */
export interface TextLine {
  text: string;
  x: number;
  y: number;
  width: number;
  height: number;
}
