import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';

import type { ColorName } from '@/constants/colors';
import { useTheme } from '@/contexts/theme-context';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Feather aria-hidden name={name} size={size} color={colors[color]} />;
}
