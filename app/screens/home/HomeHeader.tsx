import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { HOME_TEXT } from '@/constants/text/home';
import { SIZES, SPACING } from '@/constants/theme';

interface HomeHeaderProps {
  name: string;
  onSwitchPerson(): void;
  onOpenSettings(): void;
}

const LONG_NAME_LENGTH = 14;

export function HomeHeader({ name, onSwitchPerson, onOpenSettings }: HomeHeaderProps) {
  return (
    <View style={styles.header}>
      <Touchable role="button" label={HOME_TEXT.switchPerson(name)} onPress={onSwitchPerson} style={styles.person}>
        <Avatar name={name} size={SIZES.tapTarget} />
        <View style={styles.text}>
          <AppText variant="caption" color="textSecondary">
            {HOME_TEXT.personCaption}
          </AppText>
          <View style={styles.nameRow}>
            <AppText variant={name.length > LONG_NAME_LENGTH ? 'bodyBold' : 'heading'} style={styles.name}>
              {name}
            </AppText>
            <Icon name="chevron-down" size={14} color="textSecondary" />
          </View>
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
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flexShrink: 1 },
});
