import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ThemeProvider } from '../theme/ThemeProvider';

interface ScoreboardProps {
  /** Positions the panel in its parent. */
  className?: string;
  contentClassName?: string;
  children: ReactNode;
}

/** A panel that is dark in both schemes. Its children get the dark colors. */
export function Scoreboard({
  className = '',
  contentClassName,
  children,
}: ScoreboardProps): ReactElement {
  return (
    <View className={`rounded-card bg-scoreboard-background ${className}`}>
      <ThemeProvider scheme="dark" className={contentClassName}>
        {children}
      </ThemeProvider>
    </View>
  );
}
