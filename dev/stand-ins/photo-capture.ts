import { createPhotoCapture } from '@/adapters/receipts/create-photo-capture';

import { createBrowserPermission } from './permission';
import { uriFiles } from './uri-files';

/** The computer's camera and file chooser, through the same Expo modules as on a phone. */
export const photoCapture = createPhotoCapture(uriFiles, createBrowserPermission('camera'));
