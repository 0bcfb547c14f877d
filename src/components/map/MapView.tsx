import { fromByteArray } from 'base64-js';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Pin } from '@/lib/map/pins';
import type { TileAddress } from '@/lib/map/tiles';
import { getStreetTile } from '@/services/map/street-tiles';
import { useServiceContext } from '@/state/service-context';
import { colors, radii, spacing } from '@/theme';
import { mapColors, mapFontSizes } from '@/theme/map';

import { Text } from '../Text';
import MapPage, { type MapPageProps } from './page/MapPage';

export const MAP_LOAD_TIMEOUT_MS = 30_000;

interface MapViewProps extends Pick<
  MapPageProps,
  'framing' | 'onFailure' | 'onOpenVenues' | 'onCameraChange'
> {
  pins?: Pin[];
  /** Absolutely positioned views, displayed above the loaded map. */
  children?: ReactNode;
}

/** Hosts the map's WebView, and serves it the tiles. */
export function MapView({ pins = [], children, ...pageProps }: MapViewProps) {
  const context = useServiceContext();
  const [isLoaded, setIsLoaded] = useState(false);

  const handleTimeout = useEffectEvent(pageProps.onFailure);
  useEffect(() => {
    if (isLoaded) return;
    const timer = setTimeout(() => handleTimeout(), MAP_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoaded]);

  async function readBasemap(offset: number, byteCount: number) {
    return fromByteArray(await context.ports.mapAssets.readBasemap(offset, byteCount));
  }

  async function loadStreetTile(address: TileAddress) {
    const bytes = await getStreetTile(context, address);
    return bytes && fromByteArray(bytes);
  }

  return (
    <View style={styles.frame}>
      <MapPage
        {...pageProps}
        // react-native-webview embeds the first props in a script without escaping, so they hold no user text.
        pins={isLoaded ? pins : []}
        readBasemap={readBasemap}
        loadStreetTile={loadStreetTile}
        onLoad={() => setIsLoaded(true)}
        dom={{
          useExpoDOMWebView: false,
          scrollEnabled: false,
          contentInsetAdjustmentBehavior: 'never',
          overScrollMode: 'never',
          // Android would scale the icons inside pins with the system's text size.
          textZoom: 100,
          onError: pageProps.onFailure,
        }}
      />
      <View style={styles.credit}>
        <Text variant="caption" maxFontSizeMultiplier={1} style={styles.creditText}>
          © OpenStreetMap contributors · GeoNames
        </Text>
      </View>
      {isLoaded ? (
        children
      ) : (
        <ActivityIndicator
          aria-label="Loading the map"
          color={colors.textSecondary}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: mapColors.land,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  credit: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.sm,
    borderTopLeftRadius: spacing.sm,
    backgroundColor: mapColors.creditBackground,
    pointerEvents: 'none',
  },
  creditText: { fontSize: mapFontSizes.credit },
});
