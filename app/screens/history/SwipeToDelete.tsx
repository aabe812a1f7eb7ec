import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { DELETION_TEXT } from '@/constants/text/history';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

/** Wider than any screen, which leaves a drag to the right to the system's back gesture. */
const UNREACHABLE_DRAG_OFFSET = 10_000;

interface SwipeToDeleteProps {
  /** Asks for confirmation. The row closes when the promise settles. */
  onDelete(): Promise<void>;
  children: ReactNode;
}

export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps) {
  const { colors } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);

  async function handleOpen() {
    await onDelete();
    swipeableRef.current?.close();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      dragOffsetFromLeftEdge={UNREACHABLE_DRAG_OFFSET}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
      onSwipeableWillOpen={handleOpen}
      renderRightActions={() => (
        <View aria-hidden style={[styles.action, { backgroundColor: colors.dangerTint }]}>
          <Icon name="trash-can" color="danger" />
          <AppText variant="captionBold" color="danger">
            {DELETION_TEXT.action}
          </AppText>
        </View>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  action: { alignItems: 'center', justifyContent: 'center', gap: SPACING.xs, paddingHorizontal: SPACING.xl },
});
