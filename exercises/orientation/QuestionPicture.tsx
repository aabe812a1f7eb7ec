import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { RADII, TINT_ALPHA_HEX } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import type { QuestionKind } from './stimuli';

export const MIN_PICTURE_HEIGHT = 72;
const MAX_ICON_SIZE = 88;

/** None of these suggests an answer, as a sun or a leaf would. */
const QUESTION_ICONS: Record<QuestionKind, string> = {
  practice: 'compass',
  year: 'calendar',
  month: 'calendar-days',
  weekday: 'calendar-week',
  part_of_day: 'hourglass-half',
  season: 'earth-africa',
  day_of_month: 'calendar-days',
};

export function QuestionPicture({ kind, height }: { kind: QuestionKind; height: number }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.panel, { height, backgroundColor: colors.orientation + TINT_ALPHA_HEX }]}>
      <Icon name={QUESTION_ICONS[kind]} size={Math.min(height / 2, MAX_ICON_SIZE)} color="orientation" />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', borderRadius: RADII.card },
});
