import { router } from 'expo-router';

import { getReceiptPhotoUri } from '@/services/receipts/photos';

import { useAction } from './actions';
import { useServiceQuery } from './queries';
import { createResultChannel } from './route-results';

/** Carries the URI of a temporary photo. */
export const cameraResults = createResultChannel<string>();

export function openReceiptCamera(onTaken: (temporaryUri: string) => void) {
  router.push({
    pathname: '/receipts/camera',
    params: { resultKey: cameraResults.registerReceiver(onTaken) },
  });
}

export function openReceiptViewer(photoId: string) {
  router.push({ pathname: '/receipts/[photoId]', params: { photoId } });
}

/** The data is null when the photo's file is missing. */
export function useReceiptPhotoUri(photoId: string) {
  return useServiceQuery(['receiptPhotoUri', photoId], (context) => getReceiptPhotoUri(context, photoId));
}

/** Returns a handler that opens the system's photo picker. */
export function usePhotoPicker(onPicked: (temporaryUri: string) => void) {
  const [pickPhoto] = useAction(async ({ ports }) => {
    const temporaryUri = await ports.photoCapture.pickPhoto();
    if (temporaryUri !== null) onPicked(temporaryUri);
  }, 'That photo couldn’t be loaded from your library. Try another, or type the expense in.');
  return pickPhoto;
}
