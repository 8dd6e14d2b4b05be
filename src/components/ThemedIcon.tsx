import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { useTheme } from '../theme/ThemeProvider';
import type { ColorRole } from '../theme/tokens';

interface ThemedIconProps {
  icon: LucideIcon;
  color?: ColorRole;
  fill?: ColorRole;
  size?: number;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function ThemedIcon({
  icon: Icon,
  color = 'foregroundMuted',
  fill,
  size = 22,
}: ThemedIconProps): ReactElement {
  const { colors } = useTheme();
  return <Icon aria-hidden color={colors[color]} fill={fill ? colors[fill] : 'none'} size={size} />;
}
