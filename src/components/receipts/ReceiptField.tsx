import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { storeReceiptPhoto } from '@/services/receipts/photos';
import { useAction } from '@/state/actions';
import { usePhotoPicker } from '@/state/receipts';
import { useServiceContext } from '@/state/service-context';
import { hideToast, showToast } from '@/state/toast';

import { AddReceiptCard } from './AddReceiptCard';
import { AttachedReceiptCard } from './AttachedReceiptCard';
import { ReceiptCard } from './ReceiptCard';
import { ReceiptThumbnail } from './ReceiptThumbnail';
import { useReceiptCamera } from './use-receipt-camera';
import { useReceiptScan } from './use-receipt-scan';
import type { EntryFieldsProps } from '../money/entry-form/entry-form-props';
import { showActionMenu } from '../overlays/prompts';

interface ReceiptFieldProps extends EntryFieldsProps {
  isNewEntry: boolean;
  /** Opens the camera as soon as the form appears. */
  startsWithScan: boolean;
}

export function ReceiptField({ form, isNewEntry, startsWithScan }: ReceiptFieldProps) {
  const { EngineHost } = useServiceContext().ports.textRecognizer;
  const photoId = useWatch({ control: form.control, name: 'receiptPhotoId' });
  const { scan, scanPhoto } = useReceiptScan(form, isNewEntry);

  function setPhotoId(nextPhotoId: string | null) {
    form.setValue('receiptPhotoId', nextPhotoId, { shouldDirty: true });
  }

  const [attachPhoto, isAttaching] = useAction(async (context, temporaryUri: string) => {
    const previousPhotoId = form.getValues('receiptPhotoId');
    const newPhotoId = context.ports.device.createId();
    hideToast();
    // Set first, so that an expense that is saved while the photo is being encoded has it.
    setPhotoId(newPhotoId);
    await storeReceiptPhoto(context, newPhotoId, temporaryUri).catch((error) => {
      setPhotoId(previousPhotoId);
      throw error;
    });
    void scanPhoto(newPhotoId);
  });
  const openCamera = useReceiptCamera(attachPhoto, startsWithScan);
  const pickPhoto = usePhotoPicker(attachPhoto);

  function removePhoto() {
    setPhotoId(null);
    showToast({ message: 'Receipt removed', undoChange: async () => setPhotoId(photoId) });
  }

  function showOptions() {
    void showActionMenu('Receipt', [
      { label: 'Take a new photo', icon: 'camera', onSelect: openCamera },
      { label: 'Choose another photo', icon: 'image', color: 'song', onSelect: pickPhoto },
      { label: 'Remove receipt', icon: 'trash-2', color: 'expense', onSelect: removePhoto },
    ]);
  }

  function renderCard() {
    if (isAttaching)
      return <ReceiptCard title="Adding the photo…" leading={<ReceiptThumbnail icon="image" isScanning />} />;
    if (photoId === null) return <AddReceiptCard onOpenCamera={openCamera} onPickPhoto={pickPhoto} />;
    return (
      <AttachedReceiptCard
        photoId={photoId}
        scan={scan?.photoId === photoId ? scan : null}
        onShowOptions={showOptions}
      />
    );
  }

  return (
    <View>
      {renderCard()}
      {EngineHost && <EngineHost />}
    </View>
  );
}
