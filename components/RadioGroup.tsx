import { StyleSheet, View } from 'react-native';

import { RadioCard } from './RadioCard';

interface RadioGroupProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; description?: string }[];
  value: Value | null | undefined;
  onChange(value: Value): void;
}

export function RadioGroup<Value extends string>({ label, options, value, onChange }: RadioGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <RadioCard
          key={option.value}
          label={option.label}
          description={option.description}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 10 },
});
