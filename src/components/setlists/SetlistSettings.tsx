import { StyleSheet, View } from 'react-native';

import { USED_SONG_MODE_LABELS } from '@/lib/setlists/setlist-settings';
import { useSetting } from '@/state/settings';
import { spacing } from '@/theme';

import { RowGroup } from '../RowGroup';
import { SettingMenuRow } from '../settings/SettingMenuRow';
import { SettingSwitchRow } from '../settings/SettingSwitchRow';
import { StageSlider } from '../stage/StageSlider';
import { Text } from '../Text';

export function SetlistSettings() {
  const isStageModeOn = useSetting('isStageModeOn');
  return (
    <RowGroup>
      <SettingSwitchRow
        settingKey="isStageModeOn"
        icon="play"
        iconColor="song"
        title="Stage mode"
        subtitle="Big lyrics on a screen that stays awake"
      />
      {isStageModeOn && (
        <SettingSwitchRow
          settingKey="isAutoscrollOn"
          icon="chevrons-down"
          iconColor="song"
          title="Autoscroll every song"
          subtitle="Otherwise, tap the lyrics to start"
        />
      )}
      {isStageModeOn && (
        <View style={styles.speed}>
          <Text variant="bodyStrong">Autoscroll speed</Text>
          <StageSlider settingKey="autoscrollSpeed" />
        </View>
      )}
      <SettingMenuRow
        settingKey="usedSongMode"
        icon="list"
        iconColor="song"
        title="Songs already in the set"
        menuMessage="How they appear while you add songs to a setlist."
        labels={USED_SONG_MODE_LABELS}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  speed: { paddingTop: spacing.md },
});
