import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { RowContent, rowStyles } from '@/components/ListRow';
import { Touchable } from '@/components/Touchable';
import { SIZES, SPACING } from '@/constants/theme';

type ExpandableRowProps = Omit<ComponentProps<typeof RowContent>, 'accessory'> & { children: ReactNode };

/** A row of a `RowGroup` that shows `children` below itself when pressed. */
export function ExpandableRow({ children, ...content }: ExpandableRowProps) {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <>
      <Touchable
        role="button"
        label={[content.title, content.subtitle].filter(Boolean).join(', ')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={rowStyles.row}
      >
        <RowContent {...content} />
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={15} color="textSecondary" />
      </Touchable>
      {isExpanded && <View style={styles.panel}>{children}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 10, paddingHorizontal: SIZES.cardPadding, paddingBottom: SPACING.md },
});
