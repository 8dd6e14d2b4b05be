import type { ReactElement } from 'react';

import { getCategoryIcon } from '../../../components/categoryIcons';
import { CircularProgress } from '../../../components/CircularProgress';
import { ThemedIcon } from '../../../components/ThemedIcon';
import type { MasterySummary } from '../../../domain/mastery';

const SIZES = {
  regular: { diameter: 48, strokeWidth: 4, iconSize: 20 },
  large: { diameter: 60, strokeWidth: 5, iconSize: 24 },
};

interface CategoryRingProps {
  categoryId: string;
  mastery: MasterySummary;
  size?: keyof typeof SIZES;
}

export function CategoryRing({
  categoryId,
  mastery,
  size = 'regular',
}: CategoryRingProps): ReactElement {
  const { diameter, strokeWidth, iconSize } = SIZES[size];
  return (
    <CircularProgress
      size={diameter}
      strokeWidth={strokeWidth}
      fraction={mastery.masteredCount / mastery.itemCount}
      partialFraction={mastery.partialFraction}
    >
      <ThemedIcon icon={getCategoryIcon(categoryId)} size={iconSize} />
    </CircularProgress>
  );
}
