import { StyleSheet, View } from 'react-native';

import type { Coordinates } from '@/lib/coordinates';
import { UserError } from '@/lib/errors';
import { findPosition } from '@/services/travel/position';
import { useAction } from '@/state/actions';
import { spacing } from '@/theme';
import { mapOverlay } from '@/theme/map';

import { Button } from '../Button';
import { type PermissionCopy, requestPermission } from '../overlays/request-permission';

const PERMISSION_COPY: PermissionCopy = {
  icon: 'crosshair',
  title: 'Pin it where you stand',
  message: 'Showtally uses your location to move the pin to where you are.',
  deniedTitle: 'Location is off',
};

interface LocateButtonProps {
  onLocated: (position: Coordinates) => void;
}

export function LocateButton({ onLocated }: LocateButtonProps) {
  const [locateUser, isLocating] = useAction(async (context) => {
    if (!(await requestPermission(context, context.ports.locator.permission, PERMISSION_COPY))) return;
    const position = await findPosition(context);
    if (!position) throw new UserError('Your phone couldn’t tell where you are. Check that location is on.');
    onLocated(position);
  });
  return (
    <View style={styles.frame}>
      <Button
        label="I’m here now"
        icon="crosshair"
        variant="secondary"
        isCompact
        isBusy={isLocating}
        onPress={locateUser}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...mapOverlay, borderWidth: 0, position: 'absolute', left: spacing.md, bottom: spacing.xl },
});
