import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorRole } from '../theme/tokens';
import { BasePressable, type BasePressableProps } from './BasePressable';
import { ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';

const ROW_CLASS_NAME = 'min-h-14 flex-row items-center gap-4 py-3';

interface MenuItemProps extends Pick<
  BasePressableProps,
  'role' | 'aria-checked' | 'aria-label' | 'disabled'
> {
  title: string;
  titleColor?: ColorRole;
  subtitle?: string;
  icon?: LucideIcon;
  /** Takes the position of `icon`. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function MenuItem({
  title,
  titleColor,
  subtitle,
  icon,
  leading,
  onPress,
  trailing,
  ...accessibilityProps
}: MenuItemProps): ReactElement {
  const content = (
    <>
      {leading ?? (icon && <ThemedIcon icon={icon} />)}
      <View className="flex-1 gap-0.5">
        <ThemedText variant="label" color={titleColor}>
          {title}
        </ThemedText>
        {subtitle !== undefined && (
          <ThemedText variant="detail" color="foregroundMuted">
            {subtitle}
          </ThemedText>
        )}
      </View>
      {trailing ?? (onPress && <ThemedIcon icon={ChevronRight} size={20} />)}
    </>
  );
  if (onPress === undefined) {
    return <View className={ROW_CLASS_NAME}>{content}</View>;
  }
  return (
    <BasePressable onPress={onPress} className={ROW_CLASS_NAME} {...accessibilityProps}>
      {content}
    </BasePressable>
  );
}
