import Slider from '@react-native-community/slider';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { FieldLabel } from '@/components/forms/FieldLabel';
import { Stepper } from '@/components/Stepper';
import { SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { RiskFormControl } from '@/hooks/useRiskForm';
import { formatCount } from '@/lib/format/numbers';

interface SliderFieldProps {
  control: RiskFormControl;
  name: 'activityDays' | 'sleepHours';
  label: string;
  hint: string;
  /** Singular. */
  unit: string;
  range: { min: number; max: number; step: number };
}

const THUMB_SIZE = 28;

export function SliderField({ control, name, label, hint, unit, range }: SliderFieldProps) {
  const { colors } = useTheme();
  const { value, onChange } = useController({ control, name }).field;
  const valueText = formatCount(value, unit);

  return (
    <Card>
      <FieldLabel label={label} hint={hint} />
      <View style={styles.control}>
        <AppText variant="heading" color="primary" isCentered>
          {valueText}
        </AppText>
        <Stepper label={label} value={value} {...range} onChange={onChange}>
          <Slider
            // The slider passes its props straight to the native view, which does not read aria-* props.
            accessibilityLabel={label}
            accessibilityValue={{ text: valueText }}
            value={value}
            minimumValue={range.min}
            maximumValue={range.max}
            step={range.step}
            tapToSeek
            thumbSize={THUMB_SIZE}
            thumbTintColor={colors.primary}
            minimumTrackTintColor={colors.primary}
            maximumTrackTintColor={colors.outline}
            onValueChange={onChange}
            style={styles.slider}
          />
        </Stepper>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  control: { gap: SPACING.xs },
  slider: { height: SIZES.tapTarget },
});
