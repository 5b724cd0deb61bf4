import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { brandColors } from '../../theme';

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 36 36">
        <Rect width={36} height={36} rx={10} fill={brandColors.green} />
        <Path d="M9 9.5h18" stroke={brandColors.amber} strokeWidth={2.2} strokeLinecap="round" />
        <Path
          d="M11.5 26v-3M18 26v-7.5M24.5 26V15"
          stroke={brandColors.white}
          strokeWidth={3.6}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
