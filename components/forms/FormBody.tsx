import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { ScreenBody } from '@/components/ScreenBody';
import { SPACING } from '@/constants/theme';
import { createRequiredContext } from '@/contexts/createRequiredContext';

const [FieldScrollContext, useFieldScroll] = createRequiredContext<(field: View | null) => void>('FieldScrollContext');

export { useFieldScroll };

/** A `ScreenBody` whose fields can scroll themselves into view. */
export function FormBody({ children, footer }: { children: ReactNode; footer?: ReactNode }) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function scrollToField(field: View | null) {
    if (field === null || contentRef.current === null) return;
    field.measureLayout(contentRef.current, (_left, top) => scrollRef.current?.scrollTo({ y: top }));
  }

  return (
    <ScreenBody scrollRef={scrollRef} footer={footer}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <FieldScrollContext value={scrollToField}>{children}</FieldScrollContext>
      </View>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg },
});
