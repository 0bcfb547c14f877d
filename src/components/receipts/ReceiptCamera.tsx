import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CameraHandle } from '@/ports/photo-capture';
import { useAction } from '@/state/actions';
import { usePhotoPicker } from '@/state/receipts';
import { useServiceContext } from '@/state/service-context';
import { colors, radii, spacing } from '@/theme';

import { Column, Row } from '../Flex';
import { playSelectionHaptic } from '../haptics';
import { IconButton } from '../IconButton';
import { StateMessage } from '../StateMessage';
import { Text } from '../Text';
import { FrameGuide } from './FrameGuide';
import { PhotoScreen } from './PhotoScreen';
import { ShutterButton } from './ShutterButton';

const TITLE = 'Scan receipt';

interface ReceiptCameraProps {
  onPhoto: (temporaryUri: string) => void;
}

export function ReceiptCamera({ onPhoto }: ReceiptCameraProps) {
  const { CameraPreview } = useServiceContext().ports.photoCapture;
  const cameraRef = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const pickPhoto = usePhotoPicker(onPhoto);

  const [takePhoto, isTakingPhoto] = useAction(async () => {
    playSelectionHaptic();
    if (cameraRef.current) onPhoto(await cameraRef.current.takePhoto());
  }, 'The photo couldn’t be taken. Try again, or type the expense in.');

  if (hasFailed) {
    return (
      <PhotoScreen title={TITLE}>
        <StateMessage
          icon="camera-off"
          color="date"
          title="The camera didn’t start"
          message="Another app may be using it. Choose a photo, or go back and type the expense in."
          action={{ label: 'Choose a photo', onPress: pickPhoto }}
        />
      </PhotoScreen>
    );
  }

  const controls = (
    <Column gap="lg" style={styles.controls}>
      <Text variant="caption" style={styles.hint}>
        Lay it flat on something dark, and fill the frame.
      </Text>
      <Row justify="space-evenly">
        <IconButton icon="image" label="Choose a photo" onPress={pickPhoto} />
        <ShutterButton isBusy={!isReady || isTakingPhoto} onPress={takePhoto} />
        <IconButton
          icon="sun"
          label={isTorchOn ? 'Turn the light off' : 'Turn the light on'}
          variant={isTorchOn ? 'primary' : 'secondary'}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </Row>
    </Column>
  );
  return (
    <PhotoScreen title={TITLE} footer={controls}>
      <View aria-hidden style={styles.viewfinder}>
        <CameraPreview
          ref={cameraRef}
          isTorchOn={isTorchOn}
          onReady={() => setIsReady(true)}
          onError={() => setHasFailed(true)}
        />
        <FrameGuide />
      </View>
    </PhotoScreen>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.sheetBackground,
  },
  controls: { padding: spacing.lg },
  hint: { textAlign: 'center' },
});
