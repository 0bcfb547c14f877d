import { router } from 'expo-router';
import { useWindowDimensions } from 'react-native';

import { useSettingState } from '@/state/settings';
import { sizes } from '@/theme';

import { Column } from '../Flex';
import { GradientText } from '../GradientText';
import { IconButton } from '../IconButton';
import { HeaderBar } from '../screen/HeaderBar';

export function HomeHeader() {
  const [isPrivacyModeOn, setPrivacyMode] = useSettingState('isPrivacyModeOn');
  const { width } = useWindowDimensions();
  return (
    <HeaderBar>
      <Column isFlexible>
        <GradientText variant={width < sizes.narrowScreen ? 'heading' : 'subtitle'}>Showtally</GradientText>
      </Column>
      <IconButton
        icon={isPrivacyModeOn ? 'eye-off' : 'eye'}
        label={isPrivacyModeOn ? 'Show amounts' : 'Hide amounts'}
        variant={isPrivacyModeOn ? 'primary' : 'secondary'}
        onPress={() => setPrivacyMode(!isPrivacyModeOn)}
      />
      <IconButton icon="users" label="Bands & People" onPress={() => router.push('/people')} />
      <IconButton icon="settings" label="Settings" onPress={() => router.push('/settings')} />
    </HeaderBar>
  );
}
