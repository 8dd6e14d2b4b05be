import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { type ColorRole, SHADOWS } from '../theme/tokens';
import { SpringPressable } from './SpringPressable';
import { ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'onPrimary' },
  secondary: { className: 'bg-muted-background', color: 'foreground' },
  inverse: { className: 'bg-foreground', color: 'foregroundInverse' },
  danger: { className: 'bg-error', color: 'foregroundInverse' },
  disabled: { className: 'bg-muted-background', color: 'foregroundMuted' },
} satisfies Record<string, { className: string; color: ColorRole }>;

/** Equal widths, until large text needs a line for each button. */
const ROW_STYLE = { flexGrow: 1, flexShrink: 1, minWidth: '45%' } as const;

interface ActionButtonProps {
  label: string;
  onPress(): void;
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  icon?: LucideIcon;
  disabled?: boolean;
  /** For a button inside a `ButtonRow`. */
  isInRow?: boolean;
}

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled = false,
  isInRow = false,
}: ActionButtonProps): ReactElement {
  const { className, color } = VARIANTS[disabled ? 'disabled' : variant];
  return (
    <SpringPressable
      disabled={disabled}
      onPress={onPress}
      containerStyle={isInRow && ROW_STYLE}
      className={`min-h-14 flex-row items-center justify-center gap-2 rounded-control px-4 py-2 ${className}`}
      style={variant === 'primary' && !disabled ? SHADOWS.primary : undefined}
    >
      {icon && <ThemedIcon icon={icon} color={color} size={20} />}
      <ThemedText variant="label" color={color} className="shrink text-center">
        {label}
      </ThemedText>
    </SpringPressable>
  );
}
