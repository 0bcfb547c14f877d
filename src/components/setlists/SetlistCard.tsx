import { useNavigation } from 'expo-router';
import { StyleSheet } from 'react-native';

import { getBookingName } from '@/lib/booking';
import { formatBookingDay } from '@/lib/date-format';
import { formatTotals } from '@/lib/setlists/setlist';
import { duplicateSetlist, type ListedSetlist } from '@/services/setlists/setlists';
import { useAction } from '@/state/actions';
import { openSetlist } from '@/state/setlists';
import { useToday } from '@/state/settings';
import { showToast } from '@/state/toast';
import { spacing } from '@/theme';

import { Card } from '../Card';
import { Column } from '../Flex';
import { playSuccessHaptic } from '../haptics';
import { IconButton } from '../IconButton';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface SetlistCardProps {
  setlist: ListedSetlist;
}

export function SetlistCard({ setlist }: SetlistCardProps) {
  const navigation = useNavigation();
  const today = useToday();
  const { nextBooking } = setlist;
  const [createCopy] = useAction(async (context) => {
    // The list stays tappable while the copy animates in.
    if (!navigation.isFocused()) return;
    const copy = await duplicateSetlist(context, setlist.id);
    playSuccessHaptic();
    openSetlist(copy.id);
    showToast({ message: 'Setlist duplicated' });
  });

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => openSetlist(setlist.id)} style={styles.content}>
        <IconTile icon="list" color="song" />
        <Column isFlexible>
          <Text variant="cardTitle" numberOfLines={2}>
            {setlist.name}
          </Text>
          <Text variant="caption">{formatTotals(setlist)}</Text>
          {nextBooking && (
            <Text variant="captionStrong" color="date" numberOfLines={1}>
              {formatBookingDay(nextBooking, today)} · {getBookingName(nextBooking)}
            </Text>
          )}
        </Column>
      </Touchable>
      <IconButton icon="copy" label={`Duplicate ${setlist.name}`} variant="plain" onPress={createCopy} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: spacing.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.lg,
  },
});
