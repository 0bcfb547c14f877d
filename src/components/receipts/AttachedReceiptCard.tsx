import { openReceiptViewer, useReceiptPhotoUri } from '@/state/receipts';

import { IconButton } from '../IconButton';
import { ReceiptCard, type ReceiptCardCopy } from './ReceiptCard';
import { ReceiptThumbnail } from './ReceiptThumbnail';
import type { ReceiptScan } from './use-receipt-scan';

const MISSING_PHOTO_COPY: ReceiptCardCopy = {
  title: 'Photo missing',
  titleColor: 'date',
  message: 'It isn’t on this phone. You can add a new one.',
};

function getScanCopy(scan: ReceiptScan | null): ReceiptCardCopy {
  switch (scan?.status) {
    case undefined:
      return { title: 'Receipt attached', message: 'Tap to see it full screen.' };
    case 'scanning':
      return { title: 'Reading the receipt…', message: 'You can keep typing.' };
    case 'scanned':
      return { title: 'Receipt scanned', titleColor: 'income', message: scan.message };
    case 'unreadable':
      return {
        title: 'Couldn’t read it',
        titleColor: 'date',
        message: `The photo is attached. ${scan.message}`,
      };
  }
}

interface AttachedReceiptCardProps {
  photoId: string;
  /** Null for a photo that was attached earlier. */
  scan: ReceiptScan | null;
  onShowOptions: () => void;
}

export function AttachedReceiptCard({ photoId, scan, onShowOptions }: AttachedReceiptCardProps) {
  const { data: uri } = useReceiptPhotoUri(photoId);
  const isMissing = uri === null;
  return (
    <ReceiptCard
      {...(isMissing ? MISSING_PHOTO_COPY : getScanCopy(scan))}
      leading={
        <ReceiptThumbnail
          uri={uri}
          icon={isMissing ? 'camera-off' : 'image'}
          isScanning={scan?.status === 'scanning'}
        />
      }
      trailing={<IconButton icon="more-horizontal" label="Receipt options" onPress={onShowOptions} />}
      onPress={isMissing ? onShowOptions : () => openReceiptViewer(photoId)}
    />
  );
}
