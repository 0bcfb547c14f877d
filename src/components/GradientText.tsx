import MaskedView from '@react-native-masked-view/masked-view';
import { StyleSheet } from 'react-native';

import type { TextVariant } from '@/theme';

import { AccentFill } from './AccentFill';
import { Text } from './Text';

interface GradientTextProps {
  variant: TextVariant;
  children: string;
}

export function GradientText({ variant, children }: GradientTextProps) {
  const text = (
    <Text variant={variant} color="accent" numberOfLines={1} adjustsFontSizeToFit>
      {children}
    </Text>
  );
  // The mask has no layout of its own, so a second copy sizes the view beneath the gradient.
  return (
    <MaskedView accessible aria-label={children} role="group" maskElement={text} style={styles.mask}>
      {text}
      <AccentFill />
    </MaskedView>
  );
}

const styles = StyleSheet.create({
  mask: { alignSelf: 'flex-start', maxWidth: '100%' },
});
