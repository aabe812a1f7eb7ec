import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormChoiceField } from '@/components/forms/FormChoiceField';
import { FormTextField } from '@/components/forms/FormTextField';
import { Notice } from '@/components/Notice';
import { BMI_CALCULATOR_TEXT, BMI_CATEGORY_LABELS } from '@/constants/text/risk';
import { SPACING } from '@/constants/theme';
import { useIsCompact } from '@/hooks/useIsCompact';
import type { RiskFormControl } from '@/hooks/useRiskForm';
import { getBmiCategory } from '@/lib/risk/bmi';

interface BmiCalculatorProps {
  control: RiskFormControl;
  bmi: number | null;
  onClear(): void;
}

export function BmiCalculator({ control, bmi, onClear }: BmiCalculatorProps) {
  const [isOpen, setIsOpen] = useState(false);
  const isCompact = useIsCompact();
  const units = useWatch({ control, name: 'units' });

  function closeCalculator() {
    onClear();
    setIsOpen(false);
  }

  function renderField(name: 'height' | 'kilograms' | 'feet' | 'inches' | 'stones' | 'pounds', hint?: string) {
    return (
      <FormTextField
        key={name}
        control={control}
        name={name}
        label={BMI_CALCULATOR_TEXT[name]}
        hint={hint}
        inputMode="decimal"
        enterKeyHint="done"
        style={units === 'imperial' && !isCompact && styles.halfField}
      />
    );
  }

  if (!isOpen) {
    return (
      <Button label={BMI_CALCULATOR_TEXT.open} icon="calculator" variant="secondary" onPress={() => setIsOpen(true)} />
    );
  }

  return (
    <Card>
      <FormChoiceField
        control={control}
        name="units"
        label={BMI_CALCULATOR_TEXT.title}
        hint={BMI_CALCULATOR_TEXT.hint}
        options={BMI_CALCULATOR_TEXT.unitOptions}
        isSegmented
      />
      {units === 'metric' ? (
        <>
          {renderField('height', BMI_CALCULATOR_TEXT.heightHint)}
          {renderField('kilograms', BMI_CALCULATOR_TEXT.kilogramsHint)}
        </>
      ) : (
        <>
          <View style={isCompact ? styles.fieldColumn : styles.fieldRow}>
            {renderField('feet')}
            {renderField('inches')}
          </View>
          <View style={isCompact ? styles.fieldColumn : styles.fieldRow}>
            {renderField('stones', BMI_CALCULATOR_TEXT.stonesHint)}
            {renderField('pounds')}
          </View>
        </>
      )}
      {bmi !== null && (
        <Notice
          icon="weight-scale"
          message={BMI_CALCULATOR_TEXT.result(bmi, BMI_CATEGORY_LABELS[getBmiCategory(bmi)])}
        />
      )}
      <Button label={BMI_CALCULATOR_TEXT.close} variant="outline" onPress={closeCalculator} />
    </Card>
  );
}

const styles = StyleSheet.create({
  fieldRow: { flexDirection: 'row', gap: SPACING.md },
  fieldColumn: { gap: SPACING.md },
  halfField: { flex: 1 },
});
