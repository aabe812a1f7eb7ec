import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { HOME_TEXT } from '@/constants/text/home';
import { SIZES, SPACING } from '@/constants/theme';
import { useIsCompact } from '@/hooks/useIsCompact';

interface HomeHeaderProps {
  name: string;
  onSwitchPerson(): void;
  onOpenSettings(): void;
}

const LONG_NAME_LENGTH = 14;

export function HomeHeader({ name, onSwitchPerson, onOpenSettings }: HomeHeaderProps) {
  const isCompact = useIsCompact();

  return (
    <View style={styles.header}>
      <Touchable role="button" label={HOME_TEXT.switchPerson(name)} onPress={onSwitchPerson} style={styles.person}>
        {!isCompact && <Avatar name={name} size={SIZES.tapTarget} />}
        <View style={styles.text}>
          <View style={styles.captionRow}>
            <AppText variant="caption" color="textSecondary">
              {HOME_TEXT.personCaption}
            </AppText>
            <Icon name="chevron-down" size={13} color="textSecondary" />
          </View>
          <AppText variant={name.length > LONG_NAME_LENGTH ? 'bodyBold' : 'heading'}>{name}</AppText>
        </View>
      </Touchable>
      <IconButton icon="gear" label={HOME_TEXT.settings} isOutlined onPress={onOpenSettings} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  person: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
  captionRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
