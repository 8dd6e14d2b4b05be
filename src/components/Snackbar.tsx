import type { LucideIcon } from 'lucide-react-native';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { SHADOWS } from '../theme/tokens';
import { ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';

const VISIBLE_DURATION_MS = 4000;
const SIDE_GAP = 12;
const TOP_GAP = 4;

interface SnackbarMessage {
  text: string;
  icon?: LucideIcon;
  tone?: 'neutral' | 'reward';
}

const SnackbarContext = createContext<(message: SnackbarMessage) => void>(() => {
  throw new Error('useSnackbar was called outside SnackbarProvider');
});

/** Returns the function that shows a brief message. */
export function useSnackbar(): (message: SnackbarMessage) => void {
  return useContext(SnackbarContext);
}

/** At the top and transparent to touches, so that it never covers an answer or the keyboard. */
function Snackbar({ text, icon, tone = 'neutral' }: SnackbarMessage): ReactElement {
  const top = useSafeAreaInsets().top + TOP_GAP;
  const color = tone === 'reward' ? 'onReward' : 'foregroundInverse';
  useAnnouncement(text);
  return (
    <Animated.View entering={FadeInUp} exiting={FadeOut} style={[styles.container, { top }]}>
      <View
        role="status"
        className={`min-h-12 flex-row items-center justify-center gap-2 rounded-control px-4 py-3 ${tone === 'reward' ? 'bg-reward' : 'bg-foreground'}`}
        style={SHADOWS.raised}
      >
        {icon && <ThemedIcon icon={icon} color={color} size={20} />}
        <ThemedText variant="label" color={color} className="shrink">
          {text}
        </ThemedText>
      </View>
    </Animated.View>
  );
}

export function SnackbarProvider({ children }: { children: ReactNode }): ReactElement {
  const [message, setMessage] = useState<SnackbarMessage | null>(null);

  useEffect(() => {
    if (message === null) {
      return undefined;
    }
    const timer = setTimeout(() => setMessage(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <SnackbarContext value={setMessage}>
      {children}
      {message && <Snackbar {...message} />}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SIDE_GAP,
    right: SIDE_GAP,
    pointerEvents: 'none',
  },
});
