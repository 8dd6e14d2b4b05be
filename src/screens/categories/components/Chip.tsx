import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { BasePressable } from '../../../components/BasePressable';
import { ThemedIcon } from '../../../components/ThemedIcon';
import { ThemedText } from '../../../components/ThemedText';

interface ChipProps {
  label: string;
  icon?: LucideIcon;
  disabled?: boolean;
  onPress(): void;
}

export function Chip({ label, icon, disabled = false, onPress }: ChipProps): ReactElement {
  const color = disabled ? 'foregroundMuted' : 'foreground';
  return (
    <BasePressable
      disabled={disabled}
      onPress={onPress}
      className="min-h-12 shrink flex-row items-center gap-2 rounded-control border border-outline px-3 py-1"
    >
      {icon && <ThemedIcon icon={icon} color={color} size={18} />}
      <ThemedText variant="detailStrong" color={color} className="shrink">
        {label}
      </ThemedText>
    </BasePressable>
  );
}
