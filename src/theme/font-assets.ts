// Each weight is imported from its own module, because a package's root bundles every weight.
import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { InterTight_400Regular } from '@expo-google-fonts/inter-tight/400Regular';
import { InterTight_500Medium } from '@expo-google-fonts/inter-tight/500Medium';
import { InterTight_600SemiBold } from '@expo-google-fonts/inter-tight/600SemiBold';
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';

import { fontFamilies } from './typography';

export const fontAssets = {
  [fontFamilies.display]: BricolageGrotesque_700Bold,
  [fontFamilies.regular]: InterTight_400Regular,
  [fontFamilies.medium]: InterTight_500Medium,
  [fontFamilies.semibold]: InterTight_600SemiBold,
  [fontFamilies.mono]: JetBrainsMono_500Medium,
};
