import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { SpringPressable } from '../../../components/SpringPressable';
import { ThemedIcon } from '../../../components/ThemedIcon';
import { ThemedText } from '../../../components/ThemedText';

const CONTAINER_STYLE = { flex: 1 };

interface DriveButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
}

/** Tall enough to hit without looking. It shares its row equally with its sibling. */
export function DriveButton({ icon, label, onPress }: DriveButtonProps): ReactElement {
  return (
    <SpringPressable
      onPress={onPress}
      containerStyle={CONTAINER_STYLE}
      className="min-h-24 flex-row flex-wrap content-center items-center justify-center gap-x-2.5 rounded-sheet bg-muted-background p-2"
    >
      <ThemedIcon icon={icon} color="foreground" fill="foreground" size={28} />
      <ThemedText variant="title">{label}</ThemedText>
    </SpringPressable>
  );
}
