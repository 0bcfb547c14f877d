import type { ImageSize } from '../photo-size';

/** Four bytes a pixel, like a canvas's `ImageData`. */
export interface RgbaImage extends ImageSize {
  data: Uint8Array | Uint8ClampedArray;
}

/** One byte a pixel, row by row. */
export interface GrayImage extends ImageSize {
  pixels: Uint8ClampedArray;
}

export const WHITE = 255;

export function convertToGray({ data, width, height }: RgbaImage): GrayImage {
  const pixels = new Uint8ClampedArray(width * height);
  for (let index = 0; index < pixels.length; index++) {
    const offset = index * 4;
    pixels[index] =
      0.3 * (data[offset] ?? 0) + 0.59 * (data[offset + 1] ?? 0) + 0.11 * (data[offset + 2] ?? 0);
  }
  return { pixels, width, height };
}

export function convertToRgba({ pixels, width, height }: GrayImage): RgbaImage {
  const data = new Uint8ClampedArray(pixels.length * 4).fill(WHITE);
  for (let index = 0; index < pixels.length; index++) {
    const offset = index * 4;
    data[offset] = data[offset + 1] = data[offset + 2] = pixels[index] ?? WHITE;
  }
  return { data, width, height };
}

function interpolatePixel({ pixels, width, height }: GrayImage, x: number, y: number): number {
  if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) return WHITE;
  const column = Math.floor(x);
  const row = Math.floor(y);
  const index = row * width + column;
  const rightWeight = x - column;
  const top = (pixels[index] ?? 0) * (1 - rightWeight) + (pixels[index + 1] ?? 0) * rightWeight;
  const bottom =
    (pixels[index + width] ?? 0) * (1 - rightWeight) + (pixels[index + width + 1] ?? 0) * rightWeight;
  return top + (bottom - top) * (y - row);
}

/** Scales `image` and turns it counterclockwise, on a white canvas that fits it. */
export function transformImage(image: GrayImage, angleRadians: number, scale = 1): GrayImage {
  const cosine = Math.cos(angleRadians);
  const sine = Math.sin(angleRadians);
  const width = Math.round(scale * (image.width * Math.abs(cosine) + image.height * Math.abs(sine)));
  const height = Math.round(scale * (image.width * Math.abs(sine) + image.height * Math.abs(cosine)));
  const pixels = new Uint8ClampedArray(width * height);
  for (let row = 0; row < height; row++) {
    const y = (row - height / 2) / scale;
    for (let column = 0; column < width; column++) {
      const x = (column - width / 2) / scale;
      pixels[row * width + column] = interpolatePixel(
        image,
        image.width / 2 + x * cosine - y * sine,
        image.height / 2 + x * sine + y * cosine,
      );
    }
  }
  return { pixels, width, height };
}
