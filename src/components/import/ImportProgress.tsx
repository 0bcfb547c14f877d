import { StyleSheet } from 'react-native';

import { useImportStore } from '@/state/import';
import { spacing } from '@/theme';

import { Card } from '../Card';
import { ProgressBar } from '../ProgressBar';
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
      <ProgressBar label={label} fraction={percent / 100} />
      <Text variant="caption">{message}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
