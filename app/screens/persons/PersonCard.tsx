import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import { SelectionMark } from '@/components/SelectionMark';
import { StatusBadge } from '@/components/StatusBadge';
import { Touchable } from '@/components/Touchable';
import { STATUS_LABELS } from '@/constants/text/labels';
import { PERSON_SWITCHER_TEXT } from '@/constants/text/persons';
import { SIZES, SPACING, type ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useDisplayName } from '@/hooks/useDisplayName';
import { useIsCompact } from '@/hooks/useIsCompact';
import { explainStatus } from '@/lib/explanation/explainStatus';
import type { PersonSummary } from '@/lib/persons/personSummary';
import type { SessionComparison } from '@/types/repository';

interface PersonCardProps {
  summary: PersonSummary;
  isActive: boolean;
  onSelect(): void;
  onEdit(): void;
  onDelete(): void;
}

export function PersonCard({ summary, isActive, onSelect, onEdit, onDelete }: PersonCardProps) {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const { person, lastTest, isTestDue, isProfileDue } = summary;
  const displayName = useDisplayName(person);
  const status = lastTest?.comparison.session.status;
  const reason = lastTest && describeStatus(lastTest.comparison);
  const lastTestText = lastTest ? PERSON_SWITCHER_TEXT.lastTest(lastTest.dateText) : PERSON_SWITCHER_TEXT.noTests;
  const dueLabels = [
    ...(isTestDue ? [PERSON_SWITCHER_TEXT.testDue] : []),
    ...(isProfileDue ? [PERSON_SWITCHER_TEXT.profileDue] : []),
  ];
  const spokenParts = [displayName, lastTestText, ...dueLabels, status && STATUS_LABELS[status], reason];

  return (
    <Card style={[styles.card, isActive && { borderColor: colors.primary }]}>
      <Touchable
        role="radio"
        label={spokenParts.filter(Boolean).join(', ')}
        aria-checked={isActive}
        onPress={onSelect}
        style={styles.summary}
      >
        <View style={styles.identity}>
          {!isCompact && <Avatar name={person.name} />}
          <View style={styles.names}>
            <AppText variant="bodyBold">{displayName}</AppText>
            <AppText variant="caption" color="textSecondary">
              {lastTestText}
            </AppText>
          </View>
          <SelectionMark isSelected={isActive} shape="circle" />
        </View>
        <View style={styles.badges}>
          {status && <StatusBadge status={status} />}
          {dueLabels.map((label) => (
            <Badge key={label} label={label} icon="clock" tone="neutral" />
          ))}
        </View>
        {reason && (
          <AppText variant="caption" color="textSecondary">
            {reason}
          </AppText>
        )}
      </Touchable>
      <Divider />
      <View style={styles.actions}>
        <CardAction
          icon="pen"
          color="primary"
          text={PERSON_SWITCHER_TEXT.edit}
          label={PERSON_SWITCHER_TEXT.editPerson(displayName)}
          onPress={onEdit}
        />
        <CardAction
          icon="trash-can"
          color="textSecondary"
          text={PERSON_SWITCHER_TEXT.delete}
          label={PERSON_SWITCHER_TEXT.deletePerson(displayName)}
          onPress={onDelete}
        />
      </View>
    </Card>
  );
}

/** The reason for the status. Attention also carries its raw result and its next step. */
function describeStatus(comparison: SessionComparison): string {
  const { headline, detail, nextStep } = explainStatus(comparison).short;
  return comparison.session.status === 'attention' ? [headline, detail, nextStep].filter(Boolean).join(' ') : headline;
}

interface CardActionProps {
  icon: string;
  color: ColorName;
  text: string;
  label: string;
  onPress(): void;
}

function CardAction({ icon, color, text, label, onPress }: CardActionProps) {
  return (
    <Touchable role="button" label={label} onPress={onPress} style={styles.action}>
      <Icon name={icon} size={15} color={color} />
      <AppText variant="bodyBold" color={color}>
        {text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, borderWidth: 2 },
  summary: { gap: 10, padding: SIZES.cardPadding, paddingBottom: SPACING.md },
  identity: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  names: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  actions: { flexDirection: 'row' },
  action: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
});
