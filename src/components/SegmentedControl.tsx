import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BasePressable } from './BasePressable';
import { ThemedText } from './ThemedText';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Value[];
  value: Value;
  getOptionLabel(option: Value): string;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-card bg-muted-background p-1"
    >
      {options.map((option) => {
        const isSelected = option === value;
        return (
          <BasePressable
            key={option}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option)}
            className={`min-h-12 min-w-12 grow items-center justify-center rounded-control px-2 ${isSelected ? 'bg-foreground' : ''}`}
          >
            <ThemedText
              variant="detailStrong"
              color={isSelected ? 'foregroundInverse' : 'foregroundMuted'}
            >
              {getOptionLabel(option)}
            </ThemedText>
          </BasePressable>
        );
      })}
    </View>
  );
}
