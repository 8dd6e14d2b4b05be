import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScreenLayoutProps {
  /** Fixed above the content. */
  header?: ReactNode;
  /** Fixed below the content: a `ScreenFooter`, which clears the home indicator. */
  footer?: ReactNode;
  /** The tab bar clears the home indicator. */
  isTab?: boolean;
  /** False for content that scrolls by itself or fills the screen. It then gets no padding. */
  isScrollable?: boolean;
  contentClassName?: string;
  scrollRef?: Ref<ScrollView>;
  onContentSizeChange?: ScrollViewProps['onContentSizeChange'];
  children: ReactNode;
}

export function ScreenLayout({
  header,
  footer,
  isTab = false,
  isScrollable = true,
  contentClassName = '',
  scrollRef,
  onContentSizeChange,
  children,
}: ScreenLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingBottom = isTab || footer ? 0 : insets.bottom;
  return (
    <View className="flex-1 bg-screen-background" style={{ paddingTop: insets.top, paddingBottom }}>
      {header}
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          onContentSizeChange={onContentSizeChange}
          contentContainerClassName={`grow px-gutter pb-5 ${contentClassName}`}
        >
          {children}
        </ScrollView>
      ) : (
        <View className={`flex-1 ${contentClassName}`}>{children}</View>
      )}
      {footer}
    </View>
  );
}
