import { useLocalSearchParams } from 'expo-router';

import { QueryContent } from '@/components/QueryContent';
import { PhotoScreen } from '@/components/receipts/PhotoScreen';
import { ReceiptViewer } from '@/components/receipts/ReceiptViewer';
import { useReceiptPhotoUri } from '@/state/receipts';

export default function ReceiptViewerScreen() {
  const { photoId } = useLocalSearchParams<{ photoId: string }>();
  return (
    <PhotoScreen title="Receipt">
      <QueryContent query={useReceiptPhotoUri(photoId)}>{(uri) => <ReceiptViewer uri={uri} />}</QueryContent>
    </PhotoScreen>
  );
}
