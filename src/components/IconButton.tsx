import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { ColorRole } from '../theme/tokens';
import { BasePressable } from './BasePressable';
import { ThemedIcon } from './ThemedIcon';

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress(): void;
  color?: ColorRole;
  fill?: ColorRole;
}

export function IconButton({ icon, label, onPress, color, fill }: IconButtonProps): ReactElement {
  return (
    <BasePressable
      aria-label={label}
      onPress={onPress}
      className="h-12 w-12 items-center justify-center"
    >
      <ThemedIcon icon={icon} color={color} fill={fill} size={24} />
    </BasePressable>
  );
}
