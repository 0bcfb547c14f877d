import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { backgroundGlows } from '@/theme';

const WIDTH = 390;
const HEIGHT = 440;

const GLOWS = [
  { ...backgroundGlows.plum, centerX: 20, centerY: 0, radius: 350 },
  { ...backgroundGlows.ember, centerX: WIDTH, centerY: 110, radius: 290 },
];

export function BackgroundGlow() {
  const idPrefix = useId();
  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
        <Defs>
          {GLOWS.map((glow, index) => (
            <RadialGradient
              key={index}
              id={`${idPrefix}${index}`}
              cx={glow.centerX}
              cy={glow.centerY}
              r={glow.radius}
              gradientUnits="userSpaceOnUse"
            >
              <Stop offset={0} stopColor={glow.color} stopOpacity={glow.opacity} />
              <Stop offset={1} stopColor={glow.color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {GLOWS.map((_, index) => (
          <Rect key={index} width={WIDTH} height={HEIGHT} fill={`url(#${idPrefix}${index})`} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', top: 0, left: 0, right: 0, height: HEIGHT, pointerEvents: 'none' },
});
