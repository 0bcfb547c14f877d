import { Redirect, useLocalSearchParams, useNavigation } from 'expo-router';
import { useState } from 'react';

import { ReceiptCamera } from '@/components/receipts/ReceiptCamera';
import { goBack } from '@/components/screen/navigation';
import { cameraResults } from '@/state/receipts';

export default function ReceiptCameraScreen() {
  const { resultKey = '' } = useLocalSearchParams<{ resultKey?: string }>();
  const navigation = useNavigation();
  const [isOpenedByForm] = useState(() => cameraResults.hasReceiver(resultKey));

  function returnPhoto(temporaryUri: string) {
    // The user can close the camera while it is still taking the photo.
    if (navigation.isFocused()) goBack();
    cameraResults.sendResult(resultKey, temporaryUri);
  }

  if (!isOpenedByForm) return <Redirect href="/money/entry-form" />;
  return <ReceiptCamera onPhoto={returnPhoto} />;
}
