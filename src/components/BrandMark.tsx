import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { brandMark, gradients } from '@/theme';

interface BrandMarkProps {
  size: number;
}

export function BrandMark({ size }: BrandMarkProps) {
  const gradientId = useId();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${brandMark.size} ${brandMark.size}`}>
        <Defs>
          <LinearGradient
            id={gradientId}
            x1={0}
            y1={0}
            x2={0}
            y2={brandMark.size}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset={0} stopColor={gradients.mark[0]} />
            <Stop offset={1} stopColor={gradients.mark[1]} />
          </LinearGradient>
        </Defs>
        <Path
          d={brandMark.barsPath + brandMark.strikePath}
          stroke={`url(#${gradientId})`}
          strokeWidth={brandMark.strokeWidth}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
