import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useAction } from '@/state/actions';
import { openReceiptCamera } from '@/state/receipts';

import { type PermissionCopy, requestPermission } from '../overlays/request-permission';

const CAMERA_PERMISSION_COPY: PermissionCopy = {
  icon: 'camera',
  title: 'Snap it, skip the typing',
  message: 'Showtally uses the camera to photograph receipts, and reads them right on your phone.',
  deniedTitle: 'The camera is off',
};

/** Returns a handler that asks for the permission and opens the camera. `startsWithScan` runs it at once. */
export function useReceiptCamera(onTaken: (temporaryUri: string) => void, startsWithScan: boolean) {
  const [openCamera] = useAction(async (context) => {
    const { cameraPermission } = context.ports.photoCapture;
    if (await requestPermission(context, cameraPermission, CAMERA_PERMISSION_COPY))
      openReceiptCamera(onTaken);
  }, 'The camera couldn’t be opened. Choose a photo, or type the expense in.');

  const startScan = useEffectEvent(() => {
    // Otherwise the camera would open again whenever the user switches the form back to Expense.
    router.setParams({ start: undefined });
    void openCamera();
  });
  const isFocused = useIsFocused();
  useEffect(() => {
    if (startsWithScan && isFocused) startScan();
  }, [startsWithScan, isFocused]);

  return openCamera;
}
