import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { sizes, useTheme } from '../../theme';

interface IconProps {
  icon: LucideIcon;
  color?: string;
  size?: number;
}

export function Icon({ icon: Glyph, color, size = sizes.icon }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={color ?? colors.textSecondary} size={size} strokeWidth={sizes.iconStroke} />
    </View>
  );
}
