import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitContainer, ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';

import { spacing } from '@/theme';

import { Row } from '../Flex';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

const MAX_SCALE = 4;
const ZOOM_STEP = 2;
/** Assumed until the photo has loaded. */
const CAMERA_ASPECT_RATIO = 3 / 4;

interface ZoomablePhotoProps {
  uri: string;
  onError: () => void;
}

/** Zooms with a pinch, a double tap or the buttons. */
export function ZoomablePhoto({ uri, onError }: ZoomablePhotoProps) {
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const [viewportSize, setViewportSize] = useState({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState(CAMERA_ASPECT_RATIO);

  function multiplyScale(factor: number) {
    zoomRef.current?.zoom(zoomRef.current.getState().scale * factor);
  }

  return (
    <>
      <View onLayout={({ nativeEvent }) => setViewportSize(nativeEvent.layout)} style={styles.viewport}>
        <ResumableZoom ref={zoomRef} maxScale={MAX_SCALE} extendGestures>
          <Image
            source={{ uri }}
            accessible
            accessibilityLabel="Photo of the receipt"
            contentFit="contain"
            allowDownscaling={false}
            cachePolicy="none"
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            onError={onError}
            style={fitContainer(aspectRatio, viewportSize)}
          />
        </ResumableZoom>
      </View>
      <Row gap="md" style={styles.controls}>
        <IconButton icon="zoom-out" label="Zoom out" onPress={() => multiplyScale(1 / ZOOM_STEP)} />
        <Text variant="caption" style={styles.hint}>
          Pinch or double-tap to zoom
        </Text>
        <IconButton icon="zoom-in" label="Zoom in" onPress={() => multiplyScale(ZOOM_STEP)} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  controls: { paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
  hint: { flex: 1, textAlign: 'center' },
});
