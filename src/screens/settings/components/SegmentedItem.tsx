import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { MenuItem } from '../../../components/MenuItem';
import { SegmentedControl } from '../../../components/SegmentedControl';

type SegmentedItemProps<Value extends string | number> = ComponentProps<
  typeof SegmentedControl<Value>
> & { subtitle: string };

/** A row with its options below the label. */
export function SegmentedItem<Value extends string | number>({
  subtitle,
  ...controlProps
}: SegmentedItemProps<Value>): ReactElement {
  return (
    <View className="pb-4">
      <MenuItem title={controlProps.label} subtitle={subtitle} />
      <SegmentedControl {...controlProps} />
    </View>
  );
}
