import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FormBody } from '@/components/forms/FormBody';
import { FormChoiceField } from '@/components/forms/FormChoiceField';
import { FormTextField } from '@/components/forms/FormTextField';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeading } from '@/components/SectionHeading';
import { RISK_FORM_TEXT } from '@/constants/text/risk';
import { SPACING } from '@/constants/theme';
import { useRiskForm } from '@/hooks/useRiskForm';
import { ACTIVITY_DAYS_RANGE, SLEEP_HOURS_RANGE, type RiskAnswers } from '@/lib/risk/riskForm';
import type { Person } from '@/types/records';

import { BmiCalculator } from './BmiCalculator';
import { ConditionSwitches } from './ConditionSwitches';
import { SliderField } from './SliderField';

interface RiskFormProps {
  person: Person;
  previousAnswers: RiskAnswers | undefined;
  onSaved(): void;
}

export function RiskForm({ person, previousAnswers, onSaved }: RiskFormProps) {
  const { control, age, bmi, clearCalculator, submitForm } = useRiskForm(person, previousAnswers, onSaved);
  const computeButton = <Button label={RISK_FORM_TEXT.compute} onPress={submitForm} />;
  // In a first profile the button follows the last field, so that no preset answer is saved unseen.
  const isFirstProfile = previousAnswers === undefined;

  return (
    <FormBody footer={isFirstProfile ? undefined : computeButton}>
      <RowGroup>
        <ListRow
          leading={<IconTile icon="cake-candles" />}
          title={RISK_FORM_TEXT.age(age)}
          subtitle={RISK_FORM_TEXT.ageSource}
        />
      </RowGroup>
      <FormTextField
        control={control}
        name="educationYears"
        label={RISK_FORM_TEXT.education}
        hint={RISK_FORM_TEXT.educationHint}
        inputMode="numeric"
        enterKeyHint="done"
      />
      <FormChoiceField
        control={control}
        name="familyHistory"
        label={RISK_FORM_TEXT.familyHistory}
        hint={RISK_FORM_TEXT.familyHistoryHint}
        options={RISK_FORM_TEXT.familyHistoryOptions}
      />
      <Section title={RISK_FORM_TEXT.healthSection} hint={RISK_FORM_TEXT.healthHint}>
        <ConditionSwitches control={control} />
      </Section>
      <Section title={RISK_FORM_TEXT.habitsSection}>
        <SliderField
          control={control}
          name="activityDays"
          label={RISK_FORM_TEXT.activity}
          hint={RISK_FORM_TEXT.activityHint}
          unit={RISK_FORM_TEXT.activityUnit}
          range={ACTIVITY_DAYS_RANGE}
        />
        <SliderField
          control={control}
          name="sleepHours"
          label={RISK_FORM_TEXT.sleep}
          hint={RISK_FORM_TEXT.sleepHint}
          unit={RISK_FORM_TEXT.sleepUnit}
          range={SLEEP_HOURS_RANGE}
        />
      </Section>
      <Section title={RISK_FORM_TEXT.bmiCategory} hint={RISK_FORM_TEXT.bmiHint}>
        <BmiCalculator control={control} bmi={bmi} onClear={clearCalculator} />
        <FormChoiceField
          control={control}
          name="bmiCategory"
          label={RISK_FORM_TEXT.bmiCategory}
          isLabelHidden
          options={RISK_FORM_TEXT.bmiOptions}
        />
      </Section>
      {isFirstProfile && computeButton}
    </FormBody>
  );
}

function Section({ title, hint, children }: { title: string; hint?: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <View style={styles.sectionHeader}>
        <SectionHeading title={title} />
        {hint !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {hint}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
  sectionHeader: { gap: SPACING.xs },
});
