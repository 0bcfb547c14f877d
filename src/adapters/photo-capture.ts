import { Camera } from 'expo-camera';

import { createPermission } from './permission';
import { createPhotoCapture } from './receipts/create-photo-capture';
import { uriFiles } from './receipts/uri-files';

export const photoCapture = createPhotoCapture(
  uriFiles,
  createPermission(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync),
);
