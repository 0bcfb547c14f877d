import type { ComponentProps } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';
import { mapColors, mapOverlay } from '@/theme/map';

import { StateMessage } from '../StateMessage';

/** Covers a map that has no pin to show. */
export function MapMessage(props: ComponentProps<typeof StateMessage>) {
  return (
    <ScrollView style={[StyleSheet.absoluteFill, styles.scrim]} contentContainerStyle={styles.content}>
      <View style={mapOverlay}>
        <StateMessage {...props} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: mapColors.scrim },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.screen, paddingBottom: spacing.xl },
});
