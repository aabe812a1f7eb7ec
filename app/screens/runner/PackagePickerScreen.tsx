import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { QueryView } from '@/components/QueryView';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { SwitchRow } from '@/components/SwitchRow';
import { PACKAGE_PICKER_TEXT } from '@/constants/text/runner';
import { SPACING } from '@/constants/theme';
import { useActivePerson } from '@/hooks/useActivePerson';
import { useDisplayName } from '@/hooks/useDisplayName';
import { usePackagePicker, type SessionChoice } from '@/hooks/usePackagePicker';
import type { ScreenProps } from '@/types/navigation';
import type { PackageKey, Session } from '@/types/records';

import { PackageCard } from './PackageCard';

const PACKAGE_KEYS: PackageKey[] = ['quick', 'standard'];

export function PackagePickerScreen({ navigation }: ScreenProps<'PackagePicker'>) {
  const person = useActivePerson();
  const displayName = useDisplayName(person);
  const { query, beginSession } = usePackagePicker(person);

  async function openRunner(choice: SessionChoice, openSession: Session | null) {
    const sessionId = await beginSession(choice, openSession);
    if (sessionId !== null) navigation.replace('TestRunner', { sessionId });
  }

  return (
    <Screen title={PACKAGE_PICKER_TEXT.title} subtitle={PACKAGE_PICKER_TEXT.subtitle(displayName)}>
      <QueryView query={query}>
        {({ lastPackage, openSession }) => (
          <PackageForm lastPackage={lastPackage} onBegin={(choice) => openRunner(choice, openSession)} />
        )}
      </QueryView>
    </Screen>
  );
}

interface PackageFormProps {
  lastPackage: PackageKey | null;
  onBegin(choice: SessionChoice): Promise<void>;
}

function PackageForm({ lastPackage, onBegin }: PackageFormProps) {
  const [selectedPackage, setSelectedPackage] = useState(lastPackage ?? 'quick');
  const [assisted, setAssisted] = useState(false);

  return (
    <ScreenBody
      footer={
        <Button label={PACKAGE_PICKER_TEXT.begin} onPress={() => onBegin({ package: selectedPackage, assisted })} />
      }
    >
      <View role="radiogroup" aria-label={PACKAGE_PICKER_TEXT.groupLabel} style={styles.packages}>
        {PACKAGE_KEYS.map((packageKey) => (
          <PackageCard
            key={packageKey}
            packageKey={packageKey}
            isSelected={packageKey === selectedPackage}
            wasLastUsed={packageKey === lastPackage}
            onPress={() => setSelectedPackage(packageKey)}
          />
        ))}
      </View>
      <RowGroup>
        <SwitchRow title={PACKAGE_PICKER_TEXT.assisted} value={assisted} onChange={setAssisted} />
      </RowGroup>
      <AppText variant="caption" color="textSecondary" isCentered style={styles.preparation}>
        {PACKAGE_PICKER_TEXT.preparation}
      </AppText>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  packages: { gap: SPACING.md },
  preparation: { marginTop: 'auto' },
});
