import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useProgress } from '../hooks/useProgress';
import { ThemeProvider, useTheme } from '../theme/ThemeProvider';
import { ScreenFooter } from './ScreenFooter';
import { ThemedText } from './ThemedText';

const TOP_GAP = 16;

interface BottomSheetProps {
  title: string;
  /** Called for a tap outside the sheet and for Android's Back. */
  onDismiss(): void;
  /** Stays visible while the content scrolls. */
  footer?: ReactNode;
  /** Other sheets hide during a storage failure, since a modal would cover that screen. */
  showsDuringFailure?: boolean;
  children?: ReactNode;
}

/** Open while it is mounted. It stays above the keyboard. */
export function BottomSheet({
  title,
  onDismiss,
  footer,
  showsDuringFailure = false,
  children,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const hasFailure = useProgress((state) => state.failure !== null);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      visible={showsDuringFailure || !hasFailure}
      onRequestClose={onDismiss}
    >
      <ThemeProvider scheme={scheme} className="flex-1">
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onDismiss}
          className="absolute inset-0 bg-scrim"
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, { paddingTop: insets.top + TOP_GAP }]}
        >
          <View
            // A flattened view is not an ancestor of its children and would miss the gesture.
            collapsable={false}
            onAccessibilityEscape={onDismiss}
            className="shrink rounded-t-sheet bg-card-background"
          >
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-3 px-gutter pb-1 pt-6"
            >
              <ThemedText variant="heading" role="heading">
                {title}
              </ThemedText>
              {children}
            </ScrollView>
            <ScreenFooter>{footer}</ScreenFooter>
          </View>
        </KeyboardAvoidingView>
      </ThemeProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
