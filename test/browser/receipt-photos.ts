import type { Page } from '@playwright/test';

import { tapControls } from './preview';

/** Taps "Choose a photo" and answers the file chooser with `jpeg`. */
export async function choosePhoto(page: Page, jpeg: Buffer) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapControls(page, 'Choose a photo'),
  ]);
  await fileChooser.setFiles({ name: 'receipt.jpg', mimeType: 'image/jpeg', buffer: jpeg });
}

/** Makes the page's camera film `jpeg`. Call it before the page opens. */
export async function stubCamera(page: Page, jpeg: Buffer) {
  await page.addInitScript((base64) => {
    navigator.mediaDevices.getUserMedia = async () => {
      const image = Object.assign(new Image(), { src: `data:image/jpeg;base64,${base64}` });
      await image.decode();
      const canvas = Object.assign(document.createElement('canvas'), {
        width: image.width,
        height: image.height,
      });
      setInterval(() => canvas.getContext('2d')?.drawImage(image, 0, 0), 100);
      // expo-camera mirrors a camera that does not say which way it faces.
      MediaStreamTrack.prototype.getSettings = () => ({
        facingMode: 'environment',
        width: image.width,
        height: image.height,
      });
      return canvas.captureStream();
    };
  }, jpeg.toString('base64'));
}

export async function waitForCamera(page: Page) {
  await page.waitForFunction(
    () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
  );
}
