import FontAwesome6 from '@expo/vector-icons/FontAwesome6';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface IconProps {
  /** A FontAwesome 6 solid glyph name. */
  name: string;
  size?: number;
  color?: ColorName;
}

/** Decorative: the adjacent text or the control's label carries the meaning. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return <FontAwesome6 name={name} size={size} color={colors[color]} solid aria-hidden />;
}
