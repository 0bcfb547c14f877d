import { StyleSheet, View } from 'react-native';

import { useImportStore } from '@/state/import';
import { colors, radii, spacing } from '@/theme';

import { AccentFill } from '../AccentFill';
import { Card } from '../Card';
import { SplitRow } from '../SplitRow';
import { Text } from '../Text';

interface ImportProgressProps {
  label: string;
  message: string;
}

export function ImportProgress({ label, message }: ImportProgressProps) {
  const percent = useImportStore((state) => state.progressPercent);
  return (
    <Card style={styles.card}>
      <SplitRow end={<Text variant="cardTitle">{`${percent}%`}</Text>}>
        <Text variant="bodyStrong">{label}</Text>
      </SplitRow>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={{ width: `${percent}%` }}>
          <AccentFill borderRadius={radii.pill} />
        </View>
      </View>
      <Text variant="caption">{message}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  track: {
    flexDirection: 'row',
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.trackBackground,
  },
});
