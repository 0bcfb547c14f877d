import { IconButton } from '../IconButton';
import { ReceiptCard } from './ReceiptCard';
import { ReceiptThumbnail } from './ReceiptThumbnail';

interface AddReceiptCardProps {
  onOpenCamera: () => void;
  onPickPhoto: () => void;
}

export function AddReceiptCard({ onOpenCamera, onPickPhoto }: AddReceiptCardProps) {
  return (
    <ReceiptCard
      title="Scan a receipt"
      message="Fills in the amount, date and shop for you."
      leading={<ReceiptThumbnail icon="camera" isPrimary />}
      trailing={<IconButton icon="image" label="Choose a photo" onPress={onPickPhoto} />}
      onPress={onOpenCamera}
    />
  );
}
