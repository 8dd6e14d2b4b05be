import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { SHADOWS } from '../theme/tokens';

export function ContentCard({ className = '', style, ...viewProps }: ViewProps): ReactElement {
  return (
    <View
      className={`rounded-card border border-outline bg-card-background ${className}`}
      style={[SHADOWS.card, style]}
      {...viewProps}
    />
  );
}
