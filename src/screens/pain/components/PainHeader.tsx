import type { ReactElement, ReactNode } from 'react';

import { ScreenHeader } from '../../../components/ScreenHeader';
import { ThemedText } from '../../../components/ThemedText';

interface PainHeaderProps {
  title: string;
  /** An action after the title. */
  children?: ReactNode;
}

/** The title shares the back button's row, which leaves the screen's height to the content. */
export function PainHeader({ title, children }: PainHeaderProps): ReactElement {
  return (
    <ScreenHeader>
      <ThemedText variant="headingCompact" role="heading" className="flex-1">
        {title}
      </ThemedText>
      {children}
    </ScreenHeader>
  );
}
