import { useState, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface ScreenBodyProps {
  children: ReactNode;
  /** The screen's actions, fixed below the scrolling content. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
}

/** Scrolling content with the screen padding, and a footer that gains a top border when the content overflows. */
export function ScreenBody({ children, footer, scrollRef }: ScreenBodyProps) {
  const { colors } = useTheme();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight > viewportHeight + 1;

  return (
    <>
      <ScrollView
        ref={scrollRef}
        contentContainerStyle={screenBodyStyles.content}
        keyboardShouldPersistTaps="handled"
        persistentScrollbar
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
      >
        {children}
      </ScrollView>
      {footer !== undefined && (
        <View style={[screenBodyStyles.footer, isOverflowing && { borderTopColor: colors.border }]}>{footer}</View>
      )}
    </>
  );
}

export const screenBodyStyles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: 6, paddingBottom: SPACING.md },
  footer: {
    gap: 10,
    paddingHorizontal: SPACING.lg,
    paddingTop: 10,
    paddingBottom: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: 'transparent',
  },
});
